import type { Pair } from '../../../src/domain/pair';
import type { DatasetBuilder, NamedTeam } from '../DatasetBuilder';

export const ACES: NamedTeam = { name: 'Aces', playerNames: ['Ruth', 'Sam'] };
export const JOKERS: NamedTeam = { name: 'Jokers', playerNames: ['Inge', 'Luis'] };
export const WILD_TWOS: NamedTeam = { name: 'Wild Twos', playerNames: ['Marthe', 'Wim'] };
const QUEENS: NamedTeam = { name: 'Queens', playerNames: ['Ruth', 'Marthe'] };
const KINGS: NamedTeam = { name: 'Kings', playerNames: ['Luis', 'Wim'] };
const RED_THREES: NamedTeam = { name: 'Red Threes', playerNames: ['Sam', 'Inge'] };

/** The games of three consecutive evenings. */
const EVENINGS: readonly (readonly Pair<NamedTeam>[])[] = [
  [
    [QUEENS, KINGS],
    [QUEENS, RED_THREES],
  ],
  [[WILD_TWOS, ACES]],
  [
    [JOKERS, WILD_TWOS],
    [ACES, JOKERS],
  ],
];

export async function buildPlayers(builder: DatasetBuilder): Promise<void> {
  await builder.renameGroup('Thursday club');
  await builder.addPlayers(['Ruth', 'Sam', 'Inge', 'Luis', 'Marthe', 'Wim']);
}

export async function buildHistory(builder: DatasetBuilder): Promise<void> {
  await buildPlayers(builder);
  const evenings = [...EVENINGS, ...EVENINGS, ...EVENINGS, ...EVENINGS];
  for (const [eveningIndex, games] of evenings.entries()) {
    builder.setTimeToThursday(evenings.length - 1 - eveningIndex);
    for (const teams of games) await builder.playGame(teams);
  }
}

export async function buildSample(builder: DatasetBuilder): Promise<void> {
  await buildHistory(builder);
  builder.setTimeBeforeHands(3);
  await builder.startGame([ACES, JOKERS]);
  await builder.addHand([
    { wentOut: 'out', naturalCanastas: 2, mixedCanastas: 1, redThrees: 2, meldedPoints: 285 },
    { mixedCanastas: 1, redThrees: 1, meldedPoints: 140, inHandPoints: 65 },
  ]);
  const outHand = { wentOut: 'out', naturalCanastas: 1, mixedCanastas: 1, redThrees: 1 } as const;
  await builder.addHand([
    { mixedCanastas: 1, redThrees: 1, meldedPoints: 185, inHandPoints: 65 },
    { ...outHand, meldedPoints: 270, partnerHandPoints: 15 },
  ]);
  await builder.addHand([
    { ...outHand, meldedPoints: 235, partnerHandPoints: 20 },
    { meldedPoints: 90, inHandPoints: 210 },
  ]);
}

export async function buildTie(builder: DatasetBuilder): Promise<void> {
  await buildPlayers(builder);
  builder.setTimeBeforeHands(1);
  await builder.startGame([ACES, JOKERS], [4300, 4650]);
  await builder.addHand([
    { wentOut: 'out', naturalCanastas: 1, meldedPoints: 210, partnerHandPoints: 10 },
    { mixedCanastas: 1, meldedPoints: 195, inHandPoints: 45 },
  ]);
}
