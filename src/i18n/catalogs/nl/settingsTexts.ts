import type { settingsTexts as englishTexts } from '../en/settingsTexts';
import type { Translation } from '../Translation';

export const settingsTexts: Translation<typeof englishTexts> = {
  settings: {
    appearance: 'Weergave',
    themes: { system: 'Systeem', light: 'Licht', dark: 'Donker' },
    language: 'Taal',
    automaticLanguage: 'Automatisch',
    automaticLanguageHint: 'Volgt je telefoon: {{language}}',
    proBadge: 'Pro',
    privacy: 'Geen account, geen reclame, geen tracking. Je spellen blijven op deze telefoon.',
  },
  pro: {
    title: 'Canasta Pro',
    summary: 'Groepen, huisregels en statistieken',
    tagline: 'Eén keer betalen. Voor altijd.',
    unlocked: 'Ontgrendeld. Bedankt!',
    benefits: {
      groups: { title: 'Onbeperkt groepen', description: 'Familie, club en vakantie, elk apart' },
      houseRules: { title: 'Huisregels', description: 'Je eigen doel en elke bonus' },
      modernAmerican: { title: 'Modern American', description: 'Speciale canasta’s, drieën en handen' },
      statistics: { title: 'Ranglijst en statistieken', description: 'Zeges, canasta’s en beste rondes' },
      shareCards: { title: 'Scorekaarten delen', description: 'Zonder watermerk' },
    },
    buy: 'Pro kopen',
    buyForPrice: 'Pro kopen · {{price}}',
    restore: 'Aankoop herstellen',
    loadingPrice: 'Prijs laden…',
    buying: 'Wachten op de store…',
    awaitingApproval: 'Wacht op goedkeuring',
    outcomes: {
      unlocked: 'Canasta Pro is ontgrendeld',
      pending:
        'Je aankoop moet worden goedgekeurd. Pro wordt vanzelf ontgrendeld zodra de store die bevestigt.',
      cancelled: 'Aankoop geannuleerd. Je kunt Pro altijd nog kopen.',
      refused: 'De store heeft de aankoop geweigerd. {{message}}',
      unavailable: 'Store niet bereikbaar. Controleer je verbinding en probeer het opnieuw.',
      nothingToRestore:
        'Geen aankoop om te herstellen. Controleer of je het account gebruikt waarmee Pro is gekocht.',
      notStored:
        'Je hebt Pro, maar dat kon niet op deze telefoon worden opgeslagen. Probeer het opnieuw: je betaalt niet dubbel.',
    },
  },
};
