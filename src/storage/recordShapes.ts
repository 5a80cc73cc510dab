import { EMPTY_CARD_COUNTS } from '../domain/cardCounts';
import { CLASSIC_RULES } from '../domain/classic/classicRules';
import { EMPTY_CLASSIC_TEAM_HAND } from '../domain/classic/classicTeamHand';
import type { Game } from '../domain/game';
import type { HandDraft } from '../domain/handDraft';
import { MODERN_AMERICAN_RULES, SPECIAL_HANDS } from '../domain/modernAmerican/modernAmericanRules';
import {
  EMPTY_MODERN_AMERICAN_TEAM_HAND,
  WILD_CANASTA_TYPES,
} from '../domain/modernAmerican/modernAmericanTeamHand';
import { LANGUAGES, THEME_SETTINGS, type Profile } from '../domain/profile';
import { VARIANTS, type Variant } from '../domain/ruleSet';
import {
  createArrayCheck,
  createEnumCheck,
  createNullableCheck,
  createObjectCheck,
  createPairCheck,
  createTemplateCheck,
  isBoolean,
  isString,
  isTimestamp,
  type ShapeCheck,
} from './shapeChecks';
import { WENT_OUT_OPTIONS } from '../domain/teamHand';
import { isRecord } from '../domain/isRecord';

const RULE_SET_CHECKS: Record<Variant, ShapeCheck> = {
  classic: createTemplateCheck(CLASSIC_RULES, { variant: createEnumCheck(['classic']) }),
  modernAmerican: createTemplateCheck(MODERN_AMERICAN_RULES, {
    variant: createEnumCheck(['modernAmerican']),
  }),
};

const TEAM_HAND_CHECKS: Record<Variant, ShapeCheck> = {
  classic: createTemplateCheck(EMPTY_CLASSIC_TEAM_HAND, {
    wentOut: createEnumCheck(WENT_OUT_OPTIONS.classic),
  }),
  modernAmerican: createTemplateCheck(EMPTY_MODERN_AMERICAN_TEAM_HAND, {
    wentOut: createEnumCheck(WENT_OUT_OPTIONS.modernAmerican),
    wildCanastaType: createEnumCheck(WILD_CANASTA_TYPES),
    specialHand: createEnumCheck([null, ...SPECIAL_HANDS]),
    // The presence of `melded` identifies a Classic hand.
    melded: createEnumCheck([undefined]),
  }),
};

const hasScore = createObjectCheck({ score: Number.isFinite });

function createGameCheck(variant: Variant): ShapeCheck {
  const isHand = createObjectCheck({
    id: isString,
    gameId: isString,
    index: Number.isInteger,
    entries: createPairCheck((entry) => TEAM_HAND_CHECKS[variant](entry) && hasScore(entry)),
    createdAt: isTimestamp,
  });
  return createObjectCheck({
    rulesSnapshot: RULE_SET_CHECKS[variant],
    id: isString,
    groupId: isString,
    teams: createPairCheck(createObjectCheck({ name: isString, playerIds: createPairCheck(isString) })),
    firstDealerSeat: Number.isInteger,
    startingTotals: createPairCheck(Number.isFinite),
    hands: createArrayCheck(isHand),
    status: createEnumCheck(['active', 'finished', 'abandoned']),
    winnerTeamIndex: createEnumCheck([null, 0, 1]),
    startedAt: isTimestamp,
    finishedAt: createNullableCheck(isTimestamp),
    updatedAt: isTimestamp,
  });
}

const GAME_CHECKS = VARIANTS.map(createGameCheck);

function hasGameFields(value: unknown): value is Game {
  return GAME_CHECKS.some((check) => check(value));
}

export function isGame(value: unknown): value is Game {
  if (!hasGameFields(value)) return false;
  const hasResult = value.winnerTeamIndex !== null && value.finishedAt !== null;
  return (
    (value.status !== 'finished' || hasResult) && value.hands.every((hand, index) => hand.index === index)
  );
}

const isCardCounts = createTemplateCheck(EMPTY_CARD_COUNTS);

/** Returns whether `value` is a draft of any version of `game`. */
export function isDraftOfGame(value: unknown, game: Game): value is HandDraft {
  return createObjectCheck({
    gameId: createEnumCheck([game.id]),
    gameUpdatedAt: isString,
    handId: isString,
    entries: createPairCheck(TEAM_HAND_CHECKS[game.rulesSnapshot.variant]),
    cardCounts: createPairCheck((counts) => isRecord(counts) && Object.values(counts).every(isCardCounts)),
  })(value);
}

const NAMED_RECORD_CHECKS = { id: isString, name: isString, createdAt: isTimestamp, updatedAt: isTimestamp };

const checkProfileFields = createObjectCheck({
  settings: createObjectCheck({
    language: createEnumCheck(['auto', ...LANGUAGES]),
    theme: createEnumCheck(THEME_SETTINGS),
    currentGroupId: isString,
    proUnlocked: isBoolean,
    proCheckedAt: createNullableCheck(isTimestamp),
    lastBackupAt: createNullableCheck(isTimestamp),
  }),
  groups: createArrayCheck(
    createObjectCheck({
      ...NAMED_RECORD_CHECKS,
      rules: (rules) => VARIANTS.some((variant) => RULE_SET_CHECKS[variant](rules)),
    }),
  ),
  players: createArrayCheck(
    createObjectCheck({ ...NAMED_RECORD_CHECKS, groupId: isString, hidden: isBoolean }),
  ),
  deletedGroupIds: createArrayCheck(isString),
});

function hasProfileFields(value: unknown): value is Profile {
  return checkProfileFields(value);
}

export function isProfile(value: unknown): value is Profile {
  return hasProfileFields(value) && value.groups.some((group) => group.id === value.settings.currentGroupId);
}
