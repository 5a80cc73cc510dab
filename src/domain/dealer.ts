import type { GameSetup } from './game';

export const SEAT_COUNT = 4;

export function getDealerSeat(setup: GameSetup, handIndex: number): number {
  return (setup.firstDealerSeat + handIndex) % SEAT_COUNT;
}

/** The deal rotates A1, B1, A2, B2. */
export function getDealerId(setup: GameSetup, handIndex: number): string {
  const seat = getDealerSeat(setup, handIndex);
  return setup.teams[seat % 2 === 0 ? 0 : 1].playerIds[seat < 2 ? 0 : 1];
}
