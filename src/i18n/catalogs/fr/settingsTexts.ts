import type { settingsTexts as englishTexts } from '../en/settingsTexts';
import type { Translation } from '../Translation';

export const settingsTexts: Translation<typeof englishTexts> = {
  settings: {
    appearance: 'Apparence',
    themes: { system: 'Système', light: 'Clair', dark: 'Sombre' },
    language: 'Langue',
    automaticLanguage: 'Automatique',
    automaticLanguageHint: 'Comme votre téléphone\u00A0: {{language}}',
    proBadge: 'Pro',
    privacy: 'Sans compte, sans publicité, sans suivi. Vos parties restent sur ce téléphone.',
  },
  pro: {
    title: 'Canasta Pro',
    summary: 'Groupes, règles maison et statistiques',
    tagline: 'Un seul achat. Pour toujours.',
    unlocked: 'Débloqué. Merci\u00A0!',
    benefits: {
      groups: { title: 'Groupes illimités', description: 'Famille, club, vacances\u00A0: chacun le sien' },
      houseRules: { title: 'Règles maison', description: 'Votre objectif et chaque prime' },
      modernAmerican: {
        title: 'Modern American',
        description: 'Canastas et mains spéciales, barème\u00A0des\u00A03',
      },
      statistics: {
        title: 'Classement et statistiques',
        description: 'Victoires, canastas et meilleures manches',
      },
      shareCards: { title: 'Fiches de score à partager', description: 'Sans filigrane' },
    },
    buy: 'Acheter Pro',
    buyForPrice: 'Acheter Pro · {{price}}',
    restore: 'Restaurer l’achat',
    loadingPrice: 'Chargement du prix…',
    buying: 'En attente de la boutique…',
    awaitingApproval: 'En attente d’approbation',
    outcomes: {
      unlocked: 'Canasta Pro est débloqué',
      pending: 'Votre achat doit être approuvé. Pro se débloquera dès que la boutique l’aura confirmé.',
      cancelled: 'Achat annulé. Vous pouvez acheter Pro à tout moment.',
      refused: 'La boutique a refusé l’achat. {{message}}',
      unavailable: 'Boutique indisponible. Vérifiez votre connexion et réessayez.',
      nothingToRestore:
        'Aucun achat à restaurer. Vérifiez que vous utilisez le compte qui a servi à acheter Pro.',
      notStored:
        'Vous possédez Pro, mais l’achat n’a pas pu être enregistré sur ce téléphone. Réessayez\u00A0: vous ne paierez pas deux fois.',
    },
  },
};
