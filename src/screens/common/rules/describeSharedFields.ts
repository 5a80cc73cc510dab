import type { TFunction } from 'i18next';
import { getMinimumTiers } from '../../../domain/getOpeningMinimum';
import type { RuleSet } from '../../../domain/ruleSet';
import { POINT_STEP } from '../../../domain/sharedTeamHand';
import { RULE_RANGES } from '../../../domain/validateRules';
import { CANASTA_FACES, type CardFace } from '../../../ui/cards/MiniCard';
import type { RuleField } from './RuleSection';

export function describeBonus(path: string, label: string, hint?: string, face?: CardFace): RuleField {
  return { path, range: RULE_RANGES.bonus, label, hint, faces: face && [face] };
}

export function describeCardValue(path: string, label: string, faces: CardFace[], hint?: string): RuleField {
  return { path, range: RULE_RANGES.cardValue, label, hint, faces };
}

/** `from` is inclusive and `below` exclusive. An open end is infinite. */
function describeTotals(from: number, below: number, t: TFunction): string {
  if (from === -Infinity) return t('rules.totalBelow', { limit: below });
  if (below === Infinity) return t('rules.totalFrom', { from });
  return t('rules.totalBetween', { from, to: below - POINT_STEP });
}

/** `keys` are those of `rules.minimums`, by ascending total. */
export function describeMinimums(rules: RuleSet, keys: readonly string[], t: TFunction): RuleField[] {
  const tiers = getMinimumTiers(rules);
  return keys.map((key, index) => ({
    path: `minimums.${key}`,
    range: RULE_RANGES.minimum,
    label: describeTotals(tiers[index - 1]?.below ?? -Infinity, tiers[index]?.below ?? Infinity, t),
  }));
}

export function describeCanastas(t: TFunction): RuleField[] {
  return [
    describeBonus(
      'naturalCanasta',
      t('rules.naturalCanasta'),
      t('rules.withoutWildCards'),
      CANASTA_FACES.natural,
    ),
    describeBonus('mixedCanasta', t('rules.mixedCanasta'), t('rules.withWildCards'), CANASTA_FACES.mixed),
  ];
}

/** Returns a black card of `firstRank` and a red card of `secondRank`. */
export function createFacePair(firstRank: string, secondRank: string): CardFace[] {
  return [
    { rank: firstRank, suit: 'spade' },
    { rank: secondRank, suit: 'heart' },
  ];
}

export function describeCardValues(t: TFunction, lowCardHint?: string): RuleField[] {
  return [
    describeCardValue('joker', t('cardKinds.jokers'), [{ suit: 'star' }, { suit: 'star' }]),
    describeCardValue('twoAce', t('rules.twoAce'), createFacePair('2', t('cards.ace'))),
    describeCardValue('highCard', t('cardKinds.highCards'), createFacePair(t('cards.king'), '8')),
    describeCardValue('lowCard', t('cardKinds.lowCards'), createFacePair('7', '4'), lowCardHint),
  ];
}
