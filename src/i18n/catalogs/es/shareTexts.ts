import type { shareTexts as englishTexts } from '../en/shareTexts';
import type { Translation } from '../Translation';

export const shareTexts: Translation<typeof englishTexts> = {
  scorecard: {
    groupAndDate: '{{group}} · {{date}}',
    hands_one: 'mano',
    hands_other: 'manos',
    canastas_one: 'canasta',
    canastas_other: 'canastas',
    bestHand: 'mejor mano',
    watermark: 'Canasta Score Keeper',
    credit: 'Anotado con Canasta Score Keeper',
    teamResult: '{{team}}, {{players}}: {{total}}',
  },
  sharePreview: {
    title: 'Tarjeta de resultado',
    imageLabel: 'Tarjeta de resultado. {{summary}}',
    watermarkedImageLabel: 'Tarjeta de resultado con marca de agua. {{summary}}',
    drawing: 'Creando la tarjeta…',
    drawFailed: 'No se pudo crear la tarjeta',
    drawFailedMessage: 'Tu partida está guardada. Inténtalo de nuevo en un momento.',
    shareFailed: 'No se pudo compartir la tarjeta, inténtalo de nuevo',
    removeWatermark: 'Quitar la marca de agua con Pro',
  },
};
