import type { TFunction } from 'i18next';
import type { Scorecard } from './Scorecard';

/** Returns the image's accessible name. */
export function describeScorecard(scorecard: Scorecard, t: TFunction): string {
  const summary = [
    scorecard.groupAndDate,
    scorecard.title,
    ...scorecard.notes,
    ...scorecard.teams.map(({ name, players, total }) =>
      t('scorecard.teamResult', { team: name, players, total }),
    ),
  ].join('. ');
  return t(scorecard.watermark ? 'sharePreview.watermarkedImageLabel' : 'sharePreview.imageLabel', {
    summary,
  });
}
