import type { TFunction } from 'i18next';
import { SPECIAL_HANDS } from '../../../domain/modernAmerican/modernAmericanRules';
import type { RuleSet } from '../../../domain/ruleSet';
import { CANASTA_FACES, type CardFace } from '../../../ui/cards/MiniCard';
import {
  createFacePair,
  describeBonus,
  describeCanastas,
  describeCardValue,
  describeCardValues,
  describeMinimums,
} from './describeSharedFields';
import type { RuleSection } from './RuleSection';
import { SCORING_WILD_CANASTA_TYPES } from '../../../domain/modernAmerican/modernAmericanTeamHand';

const RED_THREE: CardFace = { rank: '3', suit: 'heart' };
const BLACK_THREE: CardFace = { rank: '3', suit: 'spade' };

function describeClassicSections(rules: RuleSet, t: TFunction): RuleSection[] {
  return [
    {
      id: 'minimums',
      fields: describeMinimums(rules, ['belowZero', 'below1500', 'below3000', 'atOrAbove'], t),
    },
    {
      id: 'canastas',
      fields: [
        ...describeCanastas(t),
        describeBonus(
          'wildCanastaBonus',
          t('specials.wildCanasta'),
          t('rules.onlyWildCards'),
          CANASTA_FACES.wild,
        ),
      ],
    },
    {
      id: 'threes',
      fields: [
        describeBonus('redThree', t('rules.redThree'), undefined, RED_THREE),
        describeBonus('allFourRedThrees', t('rules.allFourRedThrees'), undefined, RED_THREE),
      ],
    },
    {
      id: 'goingOut',
      fields: [
        describeBonus('goOut', t('scoreLines.goingOut')),
        describeBonus('goOutConcealed', t('rules.goOutConcealed'), t('rules.goOutConcealedHint')),
      ],
    },
    {
      id: 'cardValues',
      fields: [
        ...describeCardValues(t, t('rules.lowCardHint')),
        describeCardValue(
          'blackThreeInHandPoints',
          t('cardKinds.blackThrees'),
          [BLACK_THREE, BLACK_THREE],
          t('rules.leftInHand'),
        ),
      ],
    },
  ];
}

function describeModernAmericanSections(rules: RuleSet, t: TFunction): RuleSection[] {
  const seven: CardFace = { rank: '7', suit: 'heart' };
  const ace: CardFace = { rank: t('cards.ace'), suit: 'heart' };
  return [
    { id: 'minimums', fields: describeMinimums(rules, ['below3000', 'below5000', 'atOrAbove'], t) },
    { id: 'canastas', fields: describeCanastas(t) },
    {
      id: 'specialCanastas',
      fields: [
        describeBonus('sevensCanasta', t('scoreLines.sevensCanastas'), t('rules.withoutWildCards'), seven),
        describeBonus('acesCanasta', t('scoreLines.acesCanastas'), t('rules.withoutWildCards'), ace),
        ...SCORING_WILD_CANASTA_TYPES.map((type) =>
          describeBonus(
            `wildCanastas.${type}`,
            t('specials.wildCanasta'),
            t(`wildCanastaTypes.${type}`),
            CANASTA_FACES.wild,
          ),
        ),
      ],
    },
    {
      id: 'threes',
      fields: (['one', 'two', 'three', 'four'] as const).map((key) =>
        describeBonus(`threes.${key}`, t(`rules.threesOfOneColor.${key}`), undefined, RED_THREE),
      ),
    },
    { id: 'goingOut', fields: [describeBonus('goOut', t('scoreLines.goingOut'))] },
    {
      id: 'cardValues',
      fields: [
        ...describeCardValues(t),
        describeCardValue(
          'threeInHandPoints',
          t('cardKinds.threes'),
          createFacePair('3', '3'),
          t('rules.leftInHand'),
        ),
      ],
    },
    {
      id: 'penalties',
      fields: [
        describeBonus('incompleteSevensPenalty', t('scoreLines.incompleteSevens')),
        describeBonus('incompleteAcesPenalty', t('scoreLines.incompleteAces')),
        describeBonus('incompleteWildsPenalty', t('scoreLines.incompleteWilds')),
        describeBonus('heldSetPenalty', t('scoreLines.heldSets'), t('rules.heldSetHint')),
      ],
    },
    {
      id: 'specialHands',
      fields: SPECIAL_HANDS.map((specialHand) => ({
        ...describeBonus(
          `specialHands.${specialHand}`,
          t(`specialHands.${specialHand}.name`),
          t(`specialHands.${specialHand}.cards`),
        ),
        specialHand,
      })),
    },
  ];
}

/** Describes every point value of `rules` except the target, for the scoring guide and the house rules. */
export function describeRuleSections(rules: RuleSet, t: TFunction): RuleSection[] {
  return rules.variant === 'classic'
    ? describeClassicSections(rules, t)
    : describeModernAmericanSections(rules, t);
}
