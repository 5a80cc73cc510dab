import type { dataTexts as englishTexts } from '../en/dataTexts';
import type { Translation } from '../Translation';

export const dataTexts: Translation<typeof englishTexts> = {
  backup: {
    sectionTitle: 'Je gegevens',
    footnote: 'Nieuwe telefoon? Maak hier een back-up, stuur het bestand naar jezelf en zet het daar terug.',
    create: 'Back-up maken',
    creating: 'Bestand maken…',
    neverCreated: 'Nog geen back-up gemaakt',
    lastCreated: 'Laatst gemaakt: {{date}}',
    failed: 'Back-up mislukt',
    shareFailed:
      'Het bestand kon niet worden gemaakt of gedeeld. Controleer of deze telefoon vrije ruimte heeft en probeer het opnieuw.',
    dateNotSaved: 'Back-upbestand gemaakt',
    dateNotSavedMessage:
      'De datum kon hier niet worden opgeslagen. Controleer of deze telefoon vrije ruimte heeft.',
    gamesLeftOut_one: '{{count, number}} spel ontbreekt in de back-up',
    gamesLeftOut_other: '{{count, number}} spellen ontbreken in de back-up',
    gamesLeftOutMessage_one:
      'Het kon niet worden gelezen en blijft op deze telefoon. Al het andere staat in het bestand.',
    gamesLeftOutMessage_other:
      'Ze konden niet worden gelezen en blijven op deze telefoon. Al het andere staat in het bestand.',
  },
  csv: {
    export: 'Exporteren als CSV',
    subtitle: '{{group}}, alle rondes',
    failed: 'Exporteren mislukt',
    noHands: 'Nog geen rondes om te exporteren',
    noHandsMessage: 'Noteer eerst een ronde in ‘{{group}}’.',
    columns: {
      date: 'Datum',
      game: 'Spel',
      variant: 'Regels',
      hand: 'Ronde',
      team: 'Team',
      firstPlayer: 'Speler 1',
      secondPlayer: 'Speler 2',
      wentOut: 'Uitgegaan',
      score: 'Rondescore',
      total: 'Tussenstand',
      result: 'Uitslag',
    },
    wentOut: { no: 'Nee', out: 'Ja', concealed: 'Verborgen' },
    results: { won: 'Gewonnen', lost: 'Verloren', active: 'Bezig' },
  },
  restore: {
    title: 'Back-up terugzetten',
    introTitle: 'Haal je spellen terug',
    introMessage: 'Kies je back-upbestand. Je ziet wat erbij komt voordat er iets verandert.',
    chooseFile: 'Bestand kiezen',
    chooseAnotherFile: 'Ander bestand kiezen',
    checking: 'Bestand controleren…',
    restoring: 'Je spellen terugzetten…',
    keepOpen: 'Houd de app open tot dit klaar is.',
    nothingChanged: 'Op deze telefoon is niets gewijzigd.',
    rejections: {
      fileUnreadable: {
        title: 'Kan dit bestand niet openen',
        message: 'Staat het in een e-mail of in de cloud, sla het dan eerst op deze telefoon op.',
      },
      emptyFile: {
        title: 'Dit bestand is leeg',
        message: 'Misschien is het downloaden niet voltooid. Download of verstuur het opnieuw.',
      },
      fileTooLarge: {
        title: 'Dit bestand is te groot',
        message:
          'Het is groter dan elke back-up van deze app. Controleer of je het juiste bestand hebt gekozen.',
      },
      truncatedFile: {
        title: 'Deze back-up is onvolledig',
        message: 'Het bestand is afgebroken of bewerkt. Download of verstuur het opnieuw.',
      },
      notABackup: {
        title: 'Dit is geen back-up van Canasta',
        message: 'Zoek een bestand waarvan de naam begint met ‘canasta-backup’.',
      },
      newerFormat: {
        title: 'Deze back-up vraagt een nieuwere app',
        message: 'Werk Canasta Score Keeper bij en kies het bestand opnieuw.',
      },
      invalidContent: {
        title: 'Deze back-up is beschadigd',
        message: 'Er staat een ongeldig gegeven in ({{path}}). Probeer een andere back-up.',
      },
      readFailed: {
        title: 'Kan de spellen op deze telefoon niet lezen',
        message: 'De back-up moet ermee worden vergeleken. Probeer het zo opnieuw.',
      },
    },
    backupDate: 'Back-up van {{date}}',
    previewMessage: 'Dit komt erbij. Er wordt geen spel verwijderd.',
    groups_one: 'groep',
    groups_other: 'groepen',
    players_one: 'speler',
    players_other: 'spelers',
    games_one: 'spel',
    games_other: 'spellen',
    addedCount: 'Voegt {{value, number}} {{label}} toe',
    updatedGames_one:
      '{{count, number}} spel is nieuwer in de back-up en vervangt de versie op deze telefoon.',
    updatedGames_other:
      '{{count, number}} spellen zijn nieuwer in de back-up en vervangen de versies op deze telefoon.',
    updatedRecords_one: '{{count, number}} groep of speler krijgt een latere wijziging uit de back-up.',
    updatedRecords_other: '{{count, number}} groepen of spelers krijgen latere wijzigingen uit de back-up.',
    replacedGroup: 'De lege groep ‘{{name}}’ maakt plaats voor de teruggezette groepen.',
    unknownPlayers_one:
      '{{count, number}} speler uit de spellen op deze telefoon staat niet in de back-up en wordt verborgen toegevoegd als ‘{{name}}’.',
    unknownPlayers_other:
      '{{count, number}} spelers uit de spellen op deze telefoon staan niet in de back-up en worden verborgen toegevoegd als ‘{{name}}’.',
    freeTier:
      'Zonder Pro kun je alles bekijken en lopende spellen afmaken. Nieuwe spellen starten alleen in ‘{{group}}’, met de standaardregels.',
    duplicateNamesTitle: 'Namen die al in gebruik zijn',
    duplicateNamesFootnote:
      'Beide blijven bewaard, en de naam uit de back-up krijgt een nummer. Je kunt die later wijzigen.',
    renamed: {
      player: 'Speler ‘{{previousName}}’ wordt ‘{{name}}’',
      group: 'Groep ‘{{previousName}}’ wordt ‘{{name}}’',
    },
    conflictTitle: 'Welk spel gaat verder in ‘{{group}}’?',
    conflictFootnote: 'Een groep heeft één lopend spel. Het andere geldt als afgebroken.',
    sources: { device: 'Op deze telefoon', backup: 'Uit de back-up' },
    candidateScore: '{{firstTeam}} {{firstTotal, number}} · {{secondTeam}} {{secondTotal, number}}',
    candidateProgress_one: '{{count, number}} ronde, gestart op {{date}}',
    candidateProgress_other: '{{count, number}} rondes, gestart op {{date}}',
    chooseGame: 'Kies welk spel verdergaat',
    confirm: 'Terugzetten',
    upToDateTitle: 'Niets nieuws in deze back-up',
    upToDateMessage: 'Alles uit de back-up van {{date}} staat al op deze telefoon.',
    restoredTitle: 'Back-up teruggezet',
    restoredMessage: 'Je spelers en spellen zijn terug.',
    interruptedTitle: 'Terugzetten niet voltooid',
    interruptedMessage:
      'Er is geen spel verwijderd. Controleer of deze telefoon vrije ruimte heeft en probeer het opnieuw om de rest toe te voegen.',
    interruptedAtLaunchMessage:
      'Je groepen en spelers zijn terug, maar er ontbreken spellen. Controleer of deze telefoon vrije ruimte heeft en zet het bestand opnieuw terug via Instellingen.',
  },
  launch: {
    readFailedTitle: 'Kan je spellen niet openen',
    readFailedMessage: 'De opslag van deze telefoon reageerde niet. Er is niets gewijzigd of verwijderd.',
    profileUnreadableTitle: 'Kan je spelers en groepen niet lezen',
    profileUnreadableMessage:
      'De opgeslagen gegevens zijn beschadigd. Er is niets verwijderd. Probeer het eerst opnieuw. Lukt dat niet, dan haal je ze terug met een back-up.',
    startOver: 'Opnieuw beginnen',
    startOverTitle: 'Opnieuw beginnen?',
    startOverMessage:
      'Je begint zonder spelers en zonder historie. De oude gegevens blijven op deze telefoon, en via Instellingen kun je nog steeds een back-up terugzetten.',
    newerFormatTitle: 'Werk de app bij om verder te gaan',
    newerFormatMessage:
      'Je spellen zijn opgeslagen met een nieuwere versie van Canasta Score Keeper. Ze zijn veilig en openen weer zodra je de app in de store bijwerkt.',
    unreadableGames_one:
      '{{count, number}} spel kon niet worden gelezen. Het blijft op deze telefoon, maar wordt niet getoond of meegeteld.',
    unreadableGames_other:
      '{{count, number}} spellen konden niet worden gelezen. Ze blijven op deze telefoon, maar worden niet getoond of meegeteld.',
  },
};
