import type { TFunction } from 'i18next';
import type { ScoreLineKind } from '../../domain/scoreLine';
import { getSpecialHand, type TeamHand } from '../../domain/teamHand';

/** Returns the label of a score line. A special hand is called by its own name. */
export function describeScoreLine(kind: ScoreLineKind, teamHand: TeamHand, t: TFunction): string {
  const specialHand = getSpecialHand(teamHand);
  return kind === 'specialHand' && specialHand
    ? t(`specialHands.${specialHand}.name`)
    : t(`scoreLines.${kind}`);
}
