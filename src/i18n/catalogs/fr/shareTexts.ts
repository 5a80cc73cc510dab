import type { shareTexts as englishTexts } from '../en/shareTexts';
import type { Translation } from '../Translation';

export const shareTexts: Translation<typeof englishTexts> = {
  scorecard: {
    groupAndDate: '{{group}} · {{date}}',
    hands_one: 'manche',
    hands_other: 'manches',
    canastas_one: 'canasta',
    canastas_other: 'canastas',
    bestHand: 'meilleure manche',
    watermark: 'Canasta Score Keeper',
    credit: 'Compté avec Canasta Score Keeper',
    teamResult: '{{team}}, {{players}}\u00A0: {{total}}',
  },
  sharePreview: {
    title: 'Fiche de score',
    imageLabel: 'Fiche de score. {{summary}}',
    watermarkedImageLabel: 'Fiche de score avec filigrane. {{summary}}',
    drawing: 'Création de la fiche…',
    drawFailed: 'Impossible de créer la fiche',
    drawFailedMessage: 'Votre partie est enregistrée. Réessayez dans un instant.',
    shareFailed: 'Impossible de partager la fiche, réessayez',
    removeWatermark: 'Retirer le filigrane avec Pro',
  },
};
