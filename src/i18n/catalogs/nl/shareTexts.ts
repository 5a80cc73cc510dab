import type { shareTexts as englishTexts } from '../en/shareTexts';
import type { Translation } from '../Translation';

export const shareTexts: Translation<typeof englishTexts> = {
  scorecard: {
    groupAndDate: '{{group}} · {{date}}',
    hands_one: 'ronde',
    hands_other: 'rondes',
    canastas_one: 'canasta',
    canastas_other: 'canasta’s',
    bestHand: 'beste ronde',
    watermark: 'Canasta Score Keeper',
    credit: 'Geteld met Canasta Score Keeper',
    teamResult: '{{team}}, {{players}}: {{total}}',
  },
  sharePreview: {
    title: 'Scorekaart',
    imageLabel: 'Scorekaart. {{summary}}',
    watermarkedImageLabel: 'Scorekaart met watermerk. {{summary}}',
    drawing: 'Scorekaart maken…',
    drawFailed: 'Kan de scorekaart niet maken',
    drawFailedMessage: 'Je spel is opgeslagen. Probeer het zo opnieuw.',
    shareFailed: 'Kan de scorekaart niet delen, probeer het opnieuw',
    removeWatermark: 'Zonder watermerk met Pro',
  },
};
