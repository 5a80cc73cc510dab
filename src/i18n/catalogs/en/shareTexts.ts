export const shareTexts = {
  scorecard: {
    groupAndDate: '{{group}} · {{date}}',
    // The number of hands or canastas stands above these labels.
    hands_one: 'hand',
    hands_other: 'hands',
    canastas_one: 'canasta',
    canastas_other: 'canastas',
    bestHand: 'best hand',
    watermark: 'Canasta Score Keeper',
    credit: 'Scored with Canasta Score Keeper',
    teamResult: '{{team}}, {{players}}: {{total}}',
  },
  sharePreview: {
    title: 'Scorecard',
    imageLabel: 'Scorecard. {{summary}}',
    watermarkedImageLabel: 'Scorecard with watermark. {{summary}}',
    drawing: 'Drawing the scorecard…',
    drawFailed: "Couldn't draw the scorecard",
    drawFailedMessage: 'Your game is saved. Try again in a moment.',
    shareFailed: "Couldn't share the scorecard, try again",
    removeWatermark: 'Remove the watermark with Pro',
  },
} as const;
