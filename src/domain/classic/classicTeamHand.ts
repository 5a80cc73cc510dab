import { EMPTY_SHARED_TEAM_HAND, type SharedTeamHand, type WentOut } from '../sharedTeamHand';

export interface ClassicTeamHand extends SharedTeamHand {
  melded: boolean;
  wildCanastas: number;
  /** The cards still held by the partner of the player who went out. */
  partnerHandPoints: number;
}

export const EMPTY_CLASSIC_TEAM_HAND: ClassicTeamHand = {
  ...EMPTY_SHARED_TEAM_HAND,
  melded: true,
  wildCanastas: 0,
  partnerHandPoints: 0,
};

export function countClassicCanastas(teamHand: ClassicTeamHand): number {
  return teamHand.naturalCanastas + teamHand.mixedCanastas + teamHand.wildCanastas;
}

/** Sets `wentOut`. For `'no'`, `partnerHandPoints` is added to `inHandPoints`, so the cards still count. */
export function setClassicWentOut(teamHand: ClassicTeamHand, wentOut: WentOut): ClassicTeamHand {
  if (wentOut !== 'no') return { ...teamHand, wentOut };
  const inHandPoints = teamHand.inHandPoints + teamHand.partnerHandPoints;
  return { ...teamHand, wentOut, inHandPoints, partnerHandPoints: 0 };
}

export function moveInHandPointsToPartner(teamHand: ClassicTeamHand): ClassicTeamHand {
  const partnerHandPoints = teamHand.partnerHandPoints + teamHand.inHandPoints;
  return { ...teamHand, inHandPoints: 0, partnerHandPoints };
}
