import { buildTeamHand } from '../../../test/builders';
import { moveInHandPointsToPartner, setClassicWentOut } from './classicTeamHand';

const OUT_HAND = buildTeamHand({ wentOut: 'out', inHandPoints: 20, partnerHandPoints: 35 });

test("adds the partner's cards to inHandPoints when the team is unmarked as out", () => {
  expect(setClassicWentOut(OUT_HAND, 'no')).toEqual(buildTeamHand({ inHandPoints: 55 }));
});

test('moves no points when going out becomes concealed', () => {
  expect(setClassicWentOut(OUT_HAND, 'concealed')).toEqual({ ...OUT_HAND, wentOut: 'concealed' });
});

test("adds inHandPoints to the partner's cards", () => {
  expect(moveInHandPointsToPartner(OUT_HAND)).toEqual(
    buildTeamHand({ wentOut: 'out', partnerHandPoints: 55 }),
  );
});
