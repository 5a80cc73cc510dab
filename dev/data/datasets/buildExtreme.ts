import { CLASSIC_RULES } from '../../../src/domain/classic/classicRules';
import { calculateTotals } from '../../../src/domain/gameTotals';
import { mapPair, type Pair } from '../../../src/domain/pair';
import { requireSuccess, type DatasetBuilder, type NamedTeam } from '../DatasetBuilder';
import { generatePoints } from '../generateHand';

const HAND_COUNT = 40;
const FINAL_TOTALS: Pair<number> = [12_345, -1_250];
const HIDDEN_PLAYER_NAME = 'Александра Константинопольская';

// Team names have 24 characters and player names 30, the longest allowed.
const TEAMS: Pair<NamedTeam> = [
  {
    name: 'Donaudampfschiffkapitäne',
    playerNames: ['Maximiliane von Hohenzollern I', 'Wolfeschlegelsteinhausenberger'],
  },
  {
    name: 'Les Magnifiques Mouettes',
    playerNames: ['María de los Ángeles Fernández', 'Jean-Christophe de Montmorency'],
  },
];

async function addLongGame(builder: DatasetBuilder): Promise<void> {
  const getPoints = (minimum: number, maximum: number) =>
    generatePoints(builder.getRandomInteger, minimum, maximum);

  await builder.startGame(TEAMS);
  for (let handIndex = 0; handIndex < HAND_COUNT - 1; handIndex += 1) {
    await builder.addHand([
      { mixedCanastas: 1, meldedPoints: getPoints(120, 220), inHandPoints: getPoints(100, 260) },
      { meldedPoints: getPoints(50, 150), inHandPoints: getPoints(40, 200) },
    ]);
  }
  const totals = calculateTotals(builder.getActiveGame());
  await builder.addHand(
    mapPair(FINAL_TOTALS, (finalTotal, teamIndex) => ({ adjustmentPoints: finalTotal - totals[teamIndex] })),
  );
}

export async function buildExtreme(builder: DatasetBuilder): Promise<void> {
  await builder.unlockPro();
  await builder.renameGroup('Family');
  await requireSuccess(builder.actions.createGroup('Summer house'));
  await requireSuccess(builder.actions.createGroup('Kartenspielgemeinschaft Nord'));
  await builder.addPlayers([
    ...TEAMS.flatMap((team) => team.playerNames),
    HIDDEN_PLAYER_NAME,
    'Jo',
    '美咲 🌸',
  ]);
  await requireSuccess(builder.actions.setPlayerHidden(builder.getPlayerId(HIDDEN_PLAYER_NAME), true));

  builder.setTimeToThursday(6);
  await builder.startGame(TEAMS);
  await builder.addHand([
    { melded: false, redThrees: 4, inHandPoints: 450 },
    { wentOut: 'concealed', naturalCanastas: 8, mixedCanastas: 8, meldedPoints: 2000 },
  ]);

  builder.setTimeToThursday(1);
  await builder.setRules({ ...CLASSIC_RULES, target: 12_000 });
  await addLongGame(builder);

  builder.setTimeBeforeHands(HAND_COUNT);
  await builder.setRules({ ...CLASSIC_RULES, target: 15_000, wildCanastaBonus: 2000 });
  await addLongGame(builder);
}
