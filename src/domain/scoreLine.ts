/** Every kind of score line, in display order. */
export const SCORE_LINE_KINDS = [
  'specialHand',
  'naturalCanastas',
  'mixedCanastas',
  'sevensCanastas',
  'acesCanastas',
  'wildCanastas',
  'redThrees',
  'blackThrees',
  'goingOut',
  'meldedPoints',
  'inHandPoints',
  'partnerHandPoints',
  'incompleteSevens',
  'incompleteAces',
  'incompleteWilds',
  'heldSets',
  'adjustmentPoints',
] as const;

export type ScoreLineKind = (typeof SCORE_LINE_KINDS)[number];

/** Why a line that normally adds points is negative or not counted. */
export type ScoreLineReason =
  'threesWithoutMeld' | 'threesWithoutCanasta' | 'threesWithOneCanasta' | 'meldsWithoutCanasta';

export interface ScoreLine {
  kind: ScoreLineKind;
  /** The signed contribution to the hand score. */
  points: number;
  /** The number of equal items that make up `points`; 1 for a single amount. */
  count: number;
  reason: ScoreLineReason | null;
}

export function createScoreLine(kind: ScoreLineKind, unitPoints: number, count = 1): ScoreLine {
  // Adding 0 converts the -0 of a negative unitPoints with count = 0.
  return { kind, points: unitPoints * count + 0, count, reason: null };
}

export function negateScoreLine(line: ScoreLine, reason: ScoreLineReason): ScoreLine {
  return line.points === 0 ? line : { ...line, points: -line.points, reason };
}

export function excludeScoreLine(line: ScoreLine, reason: ScoreLineReason): ScoreLine {
  return line.points === 0 ? line : { ...line, points: 0, reason };
}
