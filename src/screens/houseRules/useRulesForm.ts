import { useState } from 'react';
import { isDeepEqual } from '../../domain/isDeepEqual';
import { getDefaultRules, hasHouseRules, type RuleSet, type Variant } from '../../domain/ruleSet';
import { getRuleValue, setRuleValue } from '../../domain/ruleValues';
import { validateRules } from '../../domain/validateRules';
import { useI18n } from '../../i18n/I18nContext';
import { omitKey } from '../../store/omitKey';
import { parseWholeNumber } from './parseWholeNumber';

interface RulesDraft {
  /** A value is NaN while its text is not a number. */
  rules: RuleSet;
  typedTextsByPath: Readonly<Record<string, string>>;
}

export interface RulesForm {
  /** The values of the chosen variant. */
  rules: RuleSet;
  /** The values of the variant that is not chosen, which Save does not store. */
  otherRules: RuleSet;
  invalidPaths: readonly string[];
  hasChanges: boolean;
  getText: (path: string) => string;
  setText: (path: string, text: string) => void;
  /** Replaces the typed text with the formatted number, unless it is not a number. */
  formatText: (path: string) => void;
  /** Sets a rule that has no text field. */
  setRules: (rules: RuleSet) => void;
  setVariant: (variant: Variant) => void;
  /** Restores the defaults of the chosen variant. */
  resetRules: () => void;
}

function createDraft(rules: RuleSet): RulesDraft {
  return { rules, typedTextsByPath: {} };
}

function createDrafts(savedRules: RuleSet): Record<Variant, RulesDraft> {
  return {
    classic: createDraft(getDefaultRules('classic')),
    modernAmerican: createDraft(getDefaultRules('modernAmerican')),
    [savedRules.variant]: createDraft(savedRules),
  };
}

/** Holds one draft per variant, so switching the variant loses no typed value. */
export function useRulesForm(savedRules: RuleSet): RulesForm {
  const { formatNumber } = useI18n();
  const [variant, setVariant] = useState(savedRules.variant);
  const [drafts, setDrafts] = useState(() => createDrafts(savedRules));
  const { rules, typedTextsByPath } = drafts[variant];
  const otherRules = drafts[variant === 'classic' ? 'modernAmerican' : 'classic'].rules;

  function updateDraft(getChanges: (draft: RulesDraft) => Partial<RulesDraft>) {
    setDrafts((current) => ({
      ...current,
      [variant]: { ...current[variant], ...getChanges(current[variant]) },
    }));
  }

  return {
    rules,
    otherRules,
    invalidPaths: validateRules(rules),
    hasChanges: !isDeepEqual(rules, savedRules) || hasHouseRules(otherRules),
    getText: (path) => typedTextsByPath[path] ?? formatNumber(getRuleValue(rules, path)),
    setText: (path, text) =>
      updateDraft((draft) => ({
        rules: setRuleValue(draft.rules, path, parseWholeNumber(text, formatNumber)),
        typedTextsByPath: { ...draft.typedTextsByPath, [path]: text },
      })),
    formatText(path) {
      if (Number.isNaN(getRuleValue(rules, path))) return;
      updateDraft((draft) => ({ typedTextsByPath: omitKey(draft.typedTextsByPath, path) }));
    },
    setRules: (changedRules) => updateDraft(() => ({ rules: changedRules })),
    setVariant,
    resetRules: () => updateDraft(() => createDraft(getDefaultRules(variant))),
  };
}
