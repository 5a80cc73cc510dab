export type WentOut = 'no' | 'out' | 'concealed';

/** The fields that a team's hand has in both variants. */
export interface SharedTeamHand {
  wentOut: WentOut;
  naturalCanastas: number;
  mixedCanastas: number;
  redThrees: number;
  meldedPoints: number;
  inHandPoints: number;
  adjustmentPoints: number;
}

export const EMPTY_SHARED_TEAM_HAND: SharedTeamHand = {
  wentOut: 'no',
  naturalCanastas: 0,
  mixedCanastas: 0,
  redThrees: 0,
  meldedPoints: 0,
  inHandPoints: 0,
  adjustmentPoints: 0,
};

export const MAX_CANASTA_COUNT = 8;
export const THREES_PER_COLOR = 4;
export const MAX_CARD_POINTS = 2000;
export const MAX_ADJUSTMENT_POINTS = 5000;
export const POINT_STEP = 5;

/** The usual penalties, offered as choices for `adjustmentPoints`. */
export const STANDARD_PENALTIES = [
  { kind: 'redThreeKept', points: -500 },
  { kind: 'outWithoutPermission', points: -100 },
  { kind: 'illegalDiscardTake', points: -50 },
] as const;
