import { View } from 'react-native';
import { CLASSIC_RULES, type ClassicRuleSet } from '../../domain/classic/classicRules';
import { getDefaultRules } from '../../domain/ruleSet';
import { RULE_RANGES } from '../../domain/validateRules';
import { useI18n } from '../../i18n/I18nContext';
import { AppSwitch } from '../../ui/AppSwitch';
import { AppText } from '../../ui/AppText';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { RuleRow } from '../common/rules/RuleRow';
import { RuleValueRow } from '../common/rules/RuleValueRow';
import type { RuleEditor } from './RuleEditor';
import { useInputWidth } from './useInputWidth';

const CANASTA_COUNTS = [RULE_RANGES.canastasToGoOut.min, RULE_RANGES.canastasToGoOut.max];

export function CanastasToGoOutRow({ editor: { form, isLocked } }: { editor: RuleEditor }) {
  const { t, formatNumber } = useI18n();
  const width = useInputWidth();
  const { rules } = form;
  const label = t('rules.canastasToGoOut');
  const defaultCount = getDefaultRules(rules.variant).canastasToGoOut;
  const isChanged = rules.canastasToGoOut !== defaultCount;
  const changeNote = isChanged
    ? t('houseRules.defaultValue', { value: formatNumber(defaultCount) })
    : undefined;

  if (isLocked) return <RuleValueRow label={label} changeNote={changeNote} value={rules.canastasToGoOut} />;
  return (
    <RuleRow label={label} changeNote={changeNote}>
      <View style={{ width }}>
        <SegmentedControl
          label={label}
          segments={CANASTA_COUNTS.map((count) => ({
            value: count,
            label: formatNumber(count),
            accessibleName: `${label}, ${formatNumber(count)}`,
          }))}
          value={rules.canastasToGoOut}
          onChange={(canastasToGoOut) => form.setRules({ ...rules, canastasToGoOut })}
        />
      </View>
    </RuleRow>
  );
}

export function RedThreesRequireCanastaRow({ rules, editor }: { rules: ClassicRuleSet; editor: RuleEditor }) {
  const { t } = useI18n();
  const label = t('houseRules.redThreesRequireCanasta');
  const describeState = (isOn: boolean) => (isOn ? t('houseRules.on') : t('houseRules.off'));
  const defaultState = CLASSIC_RULES.redThreesRequireCanasta;
  const isChanged = rules.redThreesRequireCanasta !== defaultState;

  return (
    <RuleRow
      accessible={editor.isLocked}
      label={label}
      hint={t('houseRules.redThreesRequireCanastaHint')}
      changeNote={
        isChanged ? t('houseRules.defaultValue', { value: describeState(defaultState) }) : undefined
      }
    >
      {editor.isLocked ? (
        <AppText variant="heading">{describeState(rules.redThreesRequireCanasta)}</AppText>
      ) : (
        <AppSwitch
          label={label}
          value={rules.redThreesRequireCanasta}
          onChange={(redThreesRequireCanasta) => editor.form.setRules({ ...rules, redThreesRequireCanasta })}
        />
      )}
    </RuleRow>
  );
}
