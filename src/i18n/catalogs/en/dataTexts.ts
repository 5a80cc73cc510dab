export const dataTexts = {
  backup: {
    sectionTitle: 'Your data',
    footnote: 'To move to a new phone, back up here, send yourself the file and restore it there.',
    create: 'Back up',
    creating: 'Creating the file…',
    neverCreated: 'No backup file created yet',
    lastCreated: 'Last file created {{date}}',
    failed: "Couldn't back up",
    shareFailed:
      "The file couldn't be created or shared. Check that this phone has free space and try again.",
    dateNotSaved: 'Backup file created',
    dateNotSavedMessage: "Its date couldn't be saved here. Check that this phone has free space.",
    gamesLeftOut_one: '{{count, number}} game is not in the backup',
    gamesLeftOut_other: '{{count, number}} games are not in the backup',
    gamesLeftOutMessage_one: "It couldn't be read and stays on this phone. Everything else is in the file.",
    gamesLeftOutMessage_other:
      "They couldn't be read and stay on this phone. Everything else is in the file.",
  },
  csv: {
    export: 'Export hands as CSV',
    subtitle: '{{group}}, for a spreadsheet',
    failed: "Couldn't export",
    noHands: 'No hands to export yet',
    noHandsMessage: 'Score a hand in {{group}} first.',
    columns: {
      date: 'Date',
      game: 'Game',
      variant: 'Rules',
      hand: 'Hand',
      team: 'Team',
      firstPlayer: 'Player 1',
      secondPlayer: 'Player 2',
      wentOut: 'Went out',
      score: 'Hand score',
      total: 'Running total',
      result: 'Game result',
    },
    wentOut: { no: 'No', out: 'Yes', concealed: 'Concealed' },
    results: { won: 'Won', lost: 'Lost', active: 'In progress' },
  },
  restore: {
    title: 'Restore a backup',
    introTitle: 'Bring your games back',
    introMessage: 'Choose your backup file. You see what it adds before anything changes.',
    chooseFile: 'Choose a file',
    chooseAnotherFile: 'Choose another file',
    checking: 'Checking the file…',
    restoring: 'Restoring your games…',
    keepOpen: 'Keep the app open until this is done.',
    nothingChanged: 'Nothing on this phone was changed.',
    rejections: {
      fileUnreadable: {
        title: "Couldn't open this file",
        message: 'If it is in a mail or in the cloud, save it to this phone first.',
      },
      emptyFile: {
        title: 'This file is empty',
        message: 'It may not have finished downloading. Download or send it again.',
      },
      fileTooLarge: {
        title: 'This file is too large',
        message: 'It is larger than any backup from this app. Check that you chose the right file.',
      },
      truncatedFile: {
        title: 'This backup is incomplete',
        message: 'The file is cut off or was edited. Download or send it again.',
      },
      notABackup: {
        title: "This isn't a Canasta backup",
        message: 'Look for a file whose name starts with “canasta-backup”.',
      },
      newerFormat: {
        title: 'This backup needs a newer app',
        message: 'Update Canasta Score Keeper, then choose the file again.',
      },
      invalidContent: {
        title: 'This backup is damaged',
        message: "It holds an entry that isn't valid ({{path}}). Try another backup.",
      },
      readFailed: {
        title: "Couldn't read the games on this phone",
        message: 'The backup has to be compared with them. Try again in a moment.',
      },
    },
    backupDate: 'Backup from {{date}}',
    previewMessage: 'This is added. No game is deleted.',
    // The number that a restore adds stands above these labels.
    groups_one: 'group',
    groups_other: 'groups',
    players_one: 'player',
    players_other: 'players',
    games_one: 'game',
    games_other: 'games',
    addedCount: 'Adds {{value, number}} {{label}}',
    updatedGames_one: '{{count, number}} game is newer in the backup and replaces its version on this phone.',
    updatedGames_other:
      '{{count, number}} games are newer in the backup and replace their versions on this phone.',
    updatedRecords_one: '{{count, number}} group or player is updated with a later change from the backup.',
    updatedRecords_other:
      '{{count, number}} groups or players are updated with later changes from the backup.',
    replacedGroup: 'The empty group “{{name}}” makes way for the restored groups.',
    unknownPlayers_one:
      '{{count, number}} player of the games on this phone is not in the backup, and is added hidden as “{{name}}”.',
    unknownPlayers_other:
      '{{count, number}} players of the games on this phone are not in the backup, and are added hidden as “{{name}}”.',
    freeTier:
      'Without Pro you can read everything and finish games in progress. New games start in “{{group}}” only, with the default rules.',
    duplicateNamesTitle: 'Names already in use',
    duplicateNamesFootnote:
      'Both are kept, and the one from the backup gets a number. You can rename it later.',
    renamed: {
      player: 'Player “{{previousName}}” becomes “{{name}}”',
      group: 'Group “{{previousName}}” becomes “{{name}}”',
    },
    conflictTitle: 'Which game continues in {{group}}?',
    conflictFootnote: 'A group has one game in progress. The other is marked as abandoned.',
    sources: { device: 'On this phone', backup: 'From the backup' },
    candidateScore: '{{firstTeam}} {{firstTotal, number}} · {{secondTeam}} {{secondTotal, number}}',
    candidateProgress_one: '{{count, number}} hand, started {{date}}',
    candidateProgress_other: '{{count, number}} hands, started {{date}}',
    chooseGame: 'Choose which game continues',
    confirm: 'Restore',
    upToDateTitle: 'Nothing new in this backup',
    upToDateMessage: 'This phone already has everything in the backup from {{date}}.',
    restoredTitle: 'Backup restored',
    restoredMessage: 'Your players and games are back.',
    interruptedTitle: "Couldn't finish restoring",
    interruptedMessage:
      'No game was deleted. Check that this phone has free space, then retry to add what is missing.',
    interruptedAtLaunchMessage:
      'Your groups and players are back, but some games are missing. Check that this phone has free space, then restore the file again in Settings.',
  },
  launch: {
    readFailedTitle: "Couldn't open your games",
    readFailedMessage: "This phone's storage didn't respond. Nothing was changed or deleted.",
    profileUnreadableTitle: "Couldn't read your players and groups",
    profileUnreadableMessage:
      'Their saved data is damaged. Nothing was deleted. Retry first, and if that fails, a backup brings them back.',
    startOver: 'Start over',
    startOverTitle: 'Start over?',
    startOverMessage:
      'You begin with no players and no history. The old data stays on this phone, and you can still restore a backup in Settings.',
    newerFormatTitle: 'Update the app to continue',
    newerFormatMessage:
      'Your games were saved by a newer version of Canasta Score Keeper. They are safe, and open again once you update it in your app store.',
    unreadableGames_one:
      "{{count, number}} game couldn't be read. It is kept on this phone, but isn't shown or counted.",
    unreadableGames_other:
      "{{count, number}} games couldn't be read. They are kept on this phone, but aren't shown or counted.",
  },
} as const;
