import type { settingsTexts as englishTexts } from '../en/settingsTexts';
import type { Translation } from '../Translation';

export const settingsTexts: Translation<typeof englishTexts> = {
  settings: {
    appearance: 'Darstellung',
    themes: { system: 'System', light: 'Hell', dark: 'Dunkel' },
    language: 'Sprache',
    automaticLanguage: 'Automatisch',
    automaticLanguageHint: 'Wie dein Handy: {{language}}',
    proBadge: 'Pro',
    privacy: 'Kein Konto, keine Werbung, kein Tracking. Deine Partien bleiben auf diesem Handy.',
  },
  pro: {
    title: 'Canasta Pro',
    summary: 'Gruppen, Hausregeln und Statistik',
    tagline: 'Einmal zahlen. Für immer behalten.',
    unlocked: 'Freigeschaltet. Danke!',
    benefits: {
      groups: { title: 'Beliebig viele Gruppen', description: 'Familie, Verein und Urlaub, alles für sich' },
      houseRules: { title: 'Hausregeln', description: 'Dein Ziel und jeder Bonus' },
      modernAmerican: {
        title: 'Modern American',
        description: 'Besondere Canastas, Dreier und Sonderblätter',
      },
      statistics: { title: 'Rangliste und Statistik', description: 'Siege, Canastas und beste Runden' },
      shareCards: { title: 'Ergebniskarten teilen', description: 'Ohne Wasserzeichen' },
    },
    buy: 'Pro kaufen',
    buyForPrice: 'Pro kaufen · {{price}}',
    restore: 'Kauf wiederherstellen',
    loadingPrice: 'Preis wird geladen…',
    buying: 'Warten auf den Store…',
    awaitingApproval: 'Warten auf Genehmigung',
    outcomes: {
      unlocked: 'Canasta Pro ist freigeschaltet',
      pending:
        'Dein Kauf muss genehmigt werden. Pro wird automatisch freigeschaltet, sobald der Store ihn bestätigt.',
      cancelled: 'Kauf abgebrochen. Du kannst Pro jederzeit kaufen.',
      refused: 'Der Store hat den Kauf abgelehnt. {{message}}',
      unavailable: 'Store nicht erreichbar. Prüfe deine Verbindung und versuch es noch einmal.',
      nothingToRestore:
        'Kein Kauf zum Wiederherstellen. Prüfe, ob du das Konto verwendest, mit dem Pro gekauft wurde.',
      notStored:
        'Pro gehört dir, konnte aber auf diesem Handy nicht gespeichert werden. Versuch es noch einmal: Du zahlst nicht doppelt.',
    },
  },
};
