import type { dataTexts as englishTexts } from '../en/dataTexts';
import type { Translation } from '../Translation';

export const dataTexts: Translation<typeof englishTexts> = {
  backup: {
    sectionTitle: 'Deine Daten',
    footnote: 'Neues Handy? Erstelle hier ein Backup, schick dir die Datei und spiel sie dort ein.',
    create: 'Backup erstellen',
    creating: 'Datei wird erstellt…',
    neverCreated: 'Noch kein Backup erstellt',
    lastCreated: 'Zuletzt erstellt: {{date}}',
    failed: 'Backup fehlgeschlagen',
    shareFailed:
      'Die Datei konnte nicht erstellt oder geteilt werden. Prüfe den freien Speicher auf diesem Handy und versuch es noch einmal.',
    dateNotSaved: 'Backup-Datei erstellt',
    dateNotSavedMessage:
      'Ihr Datum konnte hier nicht gespeichert werden. Prüfe den freien Speicher auf diesem Handy.',
    gamesLeftOut_one: '{{count, number}} Partie fehlt im Backup',
    gamesLeftOut_other: '{{count, number}} Partien fehlen im Backup',
    gamesLeftOutMessage_one:
      'Sie konnte nicht gelesen werden und bleibt auf diesem Handy. Alles andere ist in der Datei.',
    gamesLeftOutMessage_other:
      'Sie konnten nicht gelesen werden und bleiben auf diesem Handy. Alles andere ist in der Datei.',
  },
  csv: {
    export: 'Als CSV exportieren',
    subtitle: '{{group}}, alle Runden',
    failed: 'Export fehlgeschlagen',
    noHands: 'Noch keine Runden zum Exportieren',
    noHandsMessage: 'Trag zuerst eine Runde in „{{group}}“ ein.',
    columns: {
      date: 'Datum',
      game: 'Partie',
      variant: 'Regeln',
      hand: 'Runde',
      team: 'Team',
      firstPlayer: 'Spieler 1',
      secondPlayer: 'Spieler 2',
      wentOut: 'Ausgemacht',
      score: 'Rundenpunkte',
      total: 'Zwischenstand',
      result: 'Ergebnis der Partie',
    },
    wentOut: { no: 'Nein', out: 'Ja', concealed: 'Verdeckt' },
    results: { won: 'Gewonnen', lost: 'Verloren', active: 'Läuft' },
  },
  restore: {
    title: 'Backup einspielen',
    introTitle: 'Hol deine Partien zurück',
    introMessage: 'Wähle deine Backup-Datei. Du siehst, was hinzukommt, bevor sich etwas ändert.',
    chooseFile: 'Datei wählen',
    chooseAnotherFile: 'Andere Datei wählen',
    checking: 'Datei wird geprüft…',
    restoring: 'Partien werden eingespielt…',
    keepOpen: 'Lass die App so lange geöffnet.',
    nothingChanged: 'Auf diesem Handy wurde nichts geändert.',
    rejections: {
      fileUnreadable: {
        title: 'Die Datei lässt sich nicht öffnen',
        message: 'Liegt sie in einer E-Mail oder in der Cloud, speichere sie zuerst auf diesem Handy.',
      },
      emptyFile: {
        title: 'Diese Datei ist leer',
        message: 'Vielleicht wurde sie nicht ganz geladen. Lade oder sende sie noch einmal.',
      },
      fileTooLarge: {
        title: 'Diese Datei ist zu groß',
        message: 'Sie ist größer als jedes Backup dieser App. Prüfe, ob du die richtige Datei gewählt hast.',
      },
      truncatedFile: {
        title: 'Dieses Backup ist unvollständig',
        message: 'Die Datei ist abgeschnitten oder wurde bearbeitet. Lade oder sende sie noch einmal.',
      },
      notABackup: {
        title: 'Das ist kein Canasta-Backup',
        message: 'Suche eine Datei, deren Name mit „canasta-backup“ beginnt.',
      },
      newerFormat: {
        title: 'Dieses Backup braucht eine neuere App',
        message: 'Aktualisiere Canasta Score Keeper und wähle die Datei dann noch einmal.',
      },
      invalidContent: {
        title: 'Dieses Backup ist beschädigt',
        message: 'Es enthält einen ungültigen Eintrag ({{path}}). Versuch es mit einem anderen Backup.',
      },
      readFailed: {
        title: 'Die Partien auf diesem Handy sind nicht lesbar',
        message: 'Das Backup muss mit ihnen verglichen werden. Versuch es gleich noch einmal.',
      },
    },
    backupDate: 'Backup vom {{date}}',
    previewMessage: 'Das kommt hinzu. Keine Partie wird gelöscht.',
    groups_one: 'Gruppe',
    groups_other: 'Gruppen',
    players_one: 'Spieler',
    players_other: 'Spieler',
    games_one: 'Partie',
    games_other: 'Partien',
    addedCount: 'Neu: {{value, number}} {{label}}',
    updatedGames_one:
      '{{count, number}} Partie ist im Backup neuer und ersetzt ihre Version auf diesem Handy.',
    updatedGames_other:
      '{{count, number}} Partien sind im Backup neuer und ersetzen ihre Versionen auf diesem Handy.',
    updatedRecords_one:
      '{{count, number}} Eintrag (Gruppe oder Spieler) erhält eine neuere Änderung aus dem Backup.',
    updatedRecords_other: '{{count, number}} Gruppen oder Spieler erhalten neuere Änderungen aus dem Backup.',
    replacedGroup: 'Die leere Gruppe „{{name}}“ wird durch die Gruppen aus dem Backup ersetzt.',
    unknownPlayers_one:
      '{{count, number}} Spieler aus den Partien auf diesem Handy fehlt im Backup und wird ausgeblendet als „{{name}}“ hinzugefügt.',
    unknownPlayers_other:
      '{{count, number}} Spieler aus den Partien auf diesem Handy fehlen im Backup und werden ausgeblendet als „{{name}}“ hinzugefügt.',
    freeTier:
      'Ohne Pro kannst du alles ansehen und laufende Partien beenden. Neue Partien starten nur in „{{group}}“, mit den Standardregeln.',
    duplicateNamesTitle: 'Schon vergebene Namen',
    duplicateNamesFootnote:
      'Beide bleiben erhalten, der Name aus dem Backup bekommt eine Nummer. Du kannst ihn später ändern.',
    renamed: {
      player: 'Spieler „{{previousName}}“ wird zu „{{name}}“',
      group: 'Gruppe „{{previousName}}“ wird zu „{{name}}“',
    },
    conflictTitle: 'Welche Partie geht in „{{group}}“ weiter?',
    conflictFootnote: 'In einer Gruppe läuft immer nur eine Partie. Die andere gilt als aufgegeben.',
    sources: { device: 'Auf diesem Handy', backup: 'Aus dem Backup' },
    candidateScore: '{{firstTeam}} {{firstTotal, number}} · {{secondTeam}} {{secondTotal, number}}',
    candidateProgress_one: '{{count, number}} Runde, begonnen am {{date}}',
    candidateProgress_other: '{{count, number}} Runden, begonnen am {{date}}',
    chooseGame: 'Wähle eine Partie',
    confirm: 'Einspielen',
    upToDateTitle: 'Nichts Neues in diesem Backup',
    upToDateMessage: 'Alles aus dem Backup vom {{date}} ist schon auf diesem Handy.',
    restoredTitle: 'Backup eingespielt',
    restoredMessage: 'Deine Spieler und Partien sind wieder da.',
    interruptedTitle: 'Backup nicht ganz eingespielt',
    interruptedMessage:
      'Keine Partie wurde gelöscht. Prüfe den freien Speicher auf diesem Handy und versuch es noch einmal, um den Rest hinzuzufügen.',
    interruptedAtLaunchMessage:
      'Deine Gruppen und Spieler sind wieder da, aber einige Partien fehlen. Prüfe den freien Speicher auf diesem Handy und spiel die Datei in den Einstellungen noch einmal ein.',
  },
  launch: {
    readFailedTitle: 'Deine Partien lassen sich nicht öffnen',
    readFailedMessage: 'Der Speicher dieses Handys hat nicht reagiert. Nichts wurde geändert oder gelöscht.',
    profileUnreadableTitle: 'Deine Spieler und Gruppen sind nicht lesbar',
    profileUnreadableMessage:
      'Die gespeicherten Daten sind beschädigt. Nichts wurde gelöscht. Versuch es zuerst noch einmal. Klappt das nicht, holt ein Backup sie zurück.',
    startOver: 'Neu anfangen',
    startOverTitle: 'Neu anfangen?',
    startOverMessage:
      'Du beginnst ohne Spieler und ohne Verlauf. Die alten Daten bleiben auf diesem Handy, und in den Einstellungen kannst du weiterhin ein Backup einspielen.',
    newerFormatTitle: 'Aktualisiere die App, um fortzufahren',
    newerFormatMessage:
      'Deine Partien wurden mit einer neueren Version von Canasta Score Keeper gespeichert. Sie sind sicher und lassen sich wieder öffnen, sobald du die App im Store aktualisierst.',
    unreadableGames_one:
      '{{count, number}} Partie konnte nicht gelesen werden. Sie bleibt auf diesem Handy, wird aber weder angezeigt noch gezählt.',
    unreadableGames_other:
      '{{count, number}} Partien konnten nicht gelesen werden. Sie bleiben auf diesem Handy, werden aber weder angezeigt noch gezählt.',
  },
};
