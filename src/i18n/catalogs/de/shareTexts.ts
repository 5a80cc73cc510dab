import type { shareTexts as englishTexts } from '../en/shareTexts';
import type { Translation } from '../Translation';

export const shareTexts: Translation<typeof englishTexts> = {
  scorecard: {
    groupAndDate: '{{group}} · {{date}}',
    hands_one: 'Runde',
    hands_other: 'Runden',
    canastas_one: 'Canasta',
    canastas_other: 'Canastas',
    bestHand: 'beste Runde',
    watermark: 'Canasta Score Keeper',
    credit: 'Gezählt mit Canasta Score Keeper',
    teamResult: '{{team}}, {{players}}: {{total}}',
  },
  sharePreview: {
    title: 'Ergebniskarte',
    imageLabel: 'Ergebniskarte. {{summary}}',
    watermarkedImageLabel: 'Ergebniskarte mit Wasserzeichen. {{summary}}',
    drawing: 'Ergebniskarte wird erstellt…',
    drawFailed: 'Die Ergebniskarte konnte nicht erstellt werden',
    drawFailedMessage: 'Deine Partie ist gespeichert. Versuch es gleich noch einmal.',
    shareFailed: 'Teilen fehlgeschlagen, versuch es noch einmal',
    removeWatermark: 'Ohne Wasserzeichen mit Pro',
  },
};
