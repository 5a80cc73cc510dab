import type { dataTexts as englishTexts } from '../en/dataTexts';
import type { Translation } from '../Translation';

export const dataTexts: Translation<typeof englishTexts> = {
  backup: {
    sectionTitle: 'Vos données',
    footnote:
      'Pour changer de téléphone, sauvegardez ici, envoyez-vous le fichier et restaurez-le sur le nouveau.',
    create: 'Sauvegarder',
    creating: 'Création du fichier…',
    neverCreated: 'Aucune sauvegarde créée',
    lastCreated: 'Dernier fichier\u00A0: {{date}}',
    failed: 'Sauvegarde impossible',
    shareFailed:
      'Impossible de créer ou de partager le fichier. Vérifiez l’espace libre sur ce téléphone et réessayez.',
    dateNotSaved: 'Fichier de sauvegarde créé',
    dateNotSavedMessage: 'Sa date n’a pas pu être enregistrée ici. Vérifiez l’espace libre sur ce téléphone.',
    gamesLeftOut_one: '{{count, number}} partie manque dans la sauvegarde',
    gamesLeftOut_other: '{{count, number}} parties manquent dans la sauvegarde',
    gamesLeftOutMessage_one:
      'Ce qui n’a pas pu être lu reste sur ce téléphone. Tout le reste est dans le fichier.',
    gamesLeftOutMessage_other:
      'Elles n’ont pas pu être lues et restent sur ce téléphone. Tout le reste est dans le fichier.',
  },
  csv: {
    export: 'Exporter en CSV',
    subtitle: '{{group}}, toutes les manches',
    failed: 'Export impossible',
    noHands: 'Aucune manche à exporter',
    noHandsMessage: 'Notez d’abord une manche dans «\u00A0{{group}}\u00A0».',
    columns: {
      date: 'Date',
      game: 'Partie',
      variant: 'Règles',
      hand: 'Manche',
      team: 'Équipe',
      firstPlayer: 'Joueur 1',
      secondPlayer: 'Joueur 2',
      wentOut: 'Est sortie',
      score: 'Score de la manche',
      total: 'Total cumulé',
      result: 'Résultat de la partie',
    },
    wentOut: { no: 'Non', out: 'Oui', concealed: 'Cachée' },
    results: { won: 'Gagnée', lost: 'Perdue', active: 'En cours' },
  },
  restore: {
    title: 'Restaurer une sauvegarde',
    introTitle: 'Retrouvez vos parties',
    introMessage:
      'Choisissez votre fichier de sauvegarde. Vous verrez ce qu’il ajoute avant toute modification.',
    chooseFile: 'Choisir un fichier',
    chooseAnotherFile: 'Choisir un autre fichier',
    checking: 'Vérification du fichier…',
    restoring: 'Restauration de vos parties…',
    keepOpen: 'Laissez l’app ouverte jusqu’à la fin.',
    nothingChanged: 'Rien n’a été modifié sur ce téléphone.',
    rejections: {
      fileUnreadable: {
        title: 'Impossible d’ouvrir ce fichier',
        message: 'S’il est dans un e-mail ou dans le cloud, enregistrez-le d’abord sur ce téléphone.',
      },
      emptyFile: {
        title: 'Ce fichier est vide',
        message: 'Son téléchargement n’est peut-être pas terminé. Téléchargez-le ou envoyez-le à nouveau.',
      },
      fileTooLarge: {
        title: 'Ce fichier est trop volumineux',
        message: 'Il dépasse la taille de toute sauvegarde de cette app. Vérifiez que c’est le bon fichier.',
      },
      truncatedFile: {
        title: 'Cette sauvegarde est incomplète',
        message: 'Le fichier est tronqué ou a été modifié. Téléchargez-le ou envoyez-le à nouveau.',
      },
      notABackup: {
        title: 'Ce n’est pas une sauvegarde Canasta',
        message: 'Cherchez un fichier dont le nom commence par «\u00A0canasta-backup\u00A0».',
      },
      newerFormat: {
        title: 'Cette sauvegarde exige une app plus récente',
        message: 'Mettez à jour Canasta Score Keeper, puis choisissez à nouveau le fichier.',
      },
      invalidContent: {
        title: 'Cette sauvegarde est endommagée',
        message: 'Elle contient une entrée non valide ({{path}}). Essayez une autre sauvegarde.',
      },
      readFailed: {
        title: 'Impossible de lire les parties de ce téléphone',
        message: 'La sauvegarde doit leur être comparée. Réessayez dans un instant.',
      },
    },
    backupDate: 'Sauvegarde du {{date}}',
    previewMessage: 'Voici ce qui sera ajouté. Aucune partie n’est supprimée.',
    groups_one: 'groupe',
    groups_other: 'groupes',
    players_one: 'joueur',
    players_other: 'joueurs',
    games_one: 'partie',
    games_other: 'parties',
    addedCount: 'Ajoute {{value, number}} {{label}}',
    updatedGames_one:
      '{{count, number}} partie est plus récente dans la sauvegarde et remplace sa version sur ce téléphone.',
    updatedGames_other:
      '{{count, number}} parties sont plus récentes dans la sauvegarde et remplacent leurs versions sur ce téléphone.',
    updatedRecords_one:
      '{{count, number}} groupe ou joueur reçoit une modification plus récente de la sauvegarde.',
    updatedRecords_other:
      '{{count, number}} groupes ou joueurs reçoivent des modifications plus récentes de la sauvegarde.',
    replacedGroup: 'Le groupe vide «\u00A0{{name}}\u00A0» laisse place aux groupes restaurés.',
    unknownPlayers_one:
      '{{count, number}} joueur des parties de ce téléphone manque dans la sauvegarde. Il est ajouté, masqué, sous le nom «\u00A0{{name}}\u00A0».',
    unknownPlayers_other:
      '{{count, number}} joueurs des parties de ce téléphone manquent dans la sauvegarde. Ils sont ajoutés, masqués, sous le nom «\u00A0{{name}}\u00A0».',
    freeTier:
      'Sans Pro, vous pouvez tout consulter et finir les parties en cours. Les nouvelles parties se jouent uniquement dans «\u00A0{{group}}\u00A0», avec les règles par défaut.',
    duplicateNamesTitle: 'Noms déjà pris',
    duplicateNamesFootnote:
      'Les deux sont conservés, et celui de la sauvegarde reçoit un numéro. Vous pourrez le modifier plus tard.',
    renamed: {
      player: 'Joueur\u00A0: «\u00A0{{previousName}}\u00A0» devient «\u00A0{{name}}\u00A0»',
      group: 'Groupe\u00A0: «\u00A0{{previousName}}\u00A0» devient «\u00A0{{name}}\u00A0»',
    },
    conflictTitle: 'Quelle partie continue dans «\u00A0{{group}}\u00A0»\u00A0?',
    conflictFootnote: 'Un groupe n’a qu’une partie en cours. L’autre est marquée comme abandonnée.',
    sources: { device: 'Sur ce téléphone', backup: 'Dans la sauvegarde' },
    candidateScore: '{{firstTeam}} {{firstTotal, number}} · {{secondTeam}} {{secondTotal, number}}',
    candidateProgress_one: '{{count, number}} manche, début le {{date}}',
    candidateProgress_other: '{{count, number}} manches, début le {{date}}',
    chooseGame: 'Choisissez une partie',
    confirm: 'Restaurer',
    upToDateTitle: 'Rien de nouveau dans cette sauvegarde',
    upToDateMessage: 'Ce téléphone a déjà tout le contenu de la sauvegarde du {{date}}.',
    restoredTitle: 'Sauvegarde restaurée',
    restoredMessage: 'Vos joueurs et vos parties sont de retour.',
    interruptedTitle: 'Restauration inachevée',
    interruptedMessage:
      'Aucune partie n’a été supprimée. Vérifiez l’espace libre sur ce téléphone, puis réessayez pour ajouter ce qui manque.',
    interruptedAtLaunchMessage:
      'Vos groupes et vos joueurs sont de retour, mais il manque des parties. Vérifiez l’espace libre sur ce téléphone, puis restaurez à nouveau le fichier dans Réglages.',
  },
  launch: {
    readFailedTitle: 'Impossible d’ouvrir vos parties',
    readFailedMessage: 'Le stockage de ce téléphone n’a pas répondu. Rien n’a été modifié ni supprimé.',
    profileUnreadableTitle: 'Impossible de lire vos joueurs et vos groupes',
    profileUnreadableMessage:
      'Leurs données sont endommagées. Rien n’a été supprimé. Réessayez d’abord. En cas d’échec, une sauvegarde permet de les retrouver.',
    startOver: 'Repartir de zéro',
    startOverTitle: 'Repartir de zéro\u00A0?',
    startOverMessage:
      'Vous repartez sans joueurs ni historique. Les anciennes données restent sur ce téléphone, et vous pourrez toujours restaurer une sauvegarde dans Réglages.',
    newerFormatTitle: 'Mettez l’app à jour pour continuer',
    newerFormatMessage:
      'Vos parties ont été enregistrées par une version plus récente de Canasta Score Keeper. Elles sont intactes et s’ouvriront après la mise à jour de l’app dans la boutique.',
    unreadableGames_one:
      '{{count, number}} partie illisible. Ces données restent sur ce téléphone, mais ne sont ni affichées ni comptées.',
    unreadableGames_other:
      '{{count, number}} parties illisibles. Ces données restent sur ce téléphone, mais ne sont ni affichées ni comptées.',
  },
};
