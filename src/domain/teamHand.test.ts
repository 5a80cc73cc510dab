import { buildModernAmericanTeamHand, buildTeamHand } from '../../test/builders';
import { CLASSIC_RULES } from './classic/classicRules';
import { MODERN_AMERICAN_RULES } from './modernAmerican/modernAmericanRules';
import { countCanastas, createEmptyTeamHand } from './teamHand';

test('an empty Classic hand has melded and has not gone out', () => {
  expect(createEmptyTeamHand(CLASSIC_RULES)).toMatchObject({ melded: true, wentOut: 'no' });
});

test('an empty Modern American hand has no special hand and has not gone out', () => {
  expect(createEmptyTeamHand(MODERN_AMERICAN_RULES)).toMatchObject({ specialHand: null, wentOut: 'no' });
});

test('counts natural, mixed and wild canastas in Classic', () => {
  expect(countCanastas(buildTeamHand({ naturalCanastas: 1, mixedCanastas: 2, wildCanastas: 1 }))).toBe(4);
});

test('counts special canastas in Modern American', () => {
  const values = { mixedCanastas: 2, sevensCanastas: 1, acesCanastas: 1, wildCanastaType: 'mixed' };

  expect(countCanastas(buildModernAmericanTeamHand(values))).toBe(5);
});

test('counts no canastas under a special hand', () => {
  expect(countCanastas(buildModernAmericanTeamHand({ mixedCanastas: 2, specialHand: 'pairs' }))).toBe(0);
});
