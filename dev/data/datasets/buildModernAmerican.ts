import { MODERN_AMERICAN_RULES } from '../../../src/domain/modernAmerican/modernAmericanRules';
import type { DatasetBuilder } from '../DatasetBuilder';
import { ACES, buildPlayers, JOKERS, WILD_TWOS } from './thursdayClub';

export async function buildModernAmerican(builder: DatasetBuilder): Promise<void> {
  await builder.unlockPro();
  await buildPlayers(builder);
  builder.setTimeToThursday(2);
  await builder.playGame([ACES, JOKERS]);

  await builder.setRules(MODERN_AMERICAN_RULES);
  builder.setTimeToThursday(1);
  await builder.playGame([JOKERS, WILD_TWOS]);

  builder.setTimeToThursday(0);
  await builder.startGame([ACES, WILD_TWOS]);
  await builder.addHand([
    { wentOut: 'out', naturalCanastas: 1, mixedCanastas: 2, meldedPoints: 380, inHandPoints: 25 },
    { mixedCanastas: 1, redThrees: 1, meldedPoints: 205, inHandPoints: 90 },
  ]);
  await builder.addHand([{ meldedPoints: 130, inHandPoints: 115 }, { specialHand: 'dreamHand' }]);

  builder.setTimeBeforeHands(3);
  await builder.startGame([ACES, JOKERS]);
  await builder.addHand([
    {
      wentOut: 'out',
      sevensCanastas: 1,
      mixedCanastas: 1,
      redThrees: 2,
      meldedPoints: 290,
      inHandPoints: 30,
    },
    { mixedCanastas: 1, blackThrees: 2, meldedPoints: 215, inHandPoints: 85 },
  ]);
  await builder.addHand([
    { redThrees: 1, meldedPoints: 160, inHandPoints: 120 },
    { specialHand: 'straight' },
  ]);
  await builder.addHand([
    { naturalCanastas: 1, mixedCanastas: 1, hasIncompleteAces: true, meldedPoints: 310, inHandPoints: 55 },
    { wentOut: 'out', naturalCanastas: 1, mixedCanastas: 1, blackThrees: 1, meldedPoints: 265 },
  ]);
}
