import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getDefaultRules } from '../../domain/ruleSet';
import { getRuleValue } from '../../domain/ruleValues';
import { useI18n } from '../../i18n/I18nContext';
import { ControlFrame } from '../../ui/ControlFrame';
import { FieldError } from '../../ui/FieldError';
import { BareTextInput } from '../../ui/TextField';
import { useColors } from '../../ui/theme/ThemeContext';
import { TYPOGRAPHY } from '../../ui/theme/typography';
import { RuleRow } from '../common/rules/RuleRow';
import type { RuleField } from '../common/rules/RuleSection';
import { RuleValueRow } from '../common/rules/RuleValueRow';
import type { RuleEditor } from './RuleEditor';
import { useInputWidth } from './useInputWidth';

interface NumberRuleRowProps {
  field: RuleField;
  sectionTitle: string;
  editor: RuleEditor;
}

export function NumberRuleRow({ field, sectionTitle, editor }: NumberRuleRowProps) {
  const { t, formatNumber } = useI18n();
  const colors = useColors();
  const width = useInputWidth();
  const [isFocused, setIsFocused] = useState(false);
  const { form, rowTracker } = editor;
  const { path, range, label, hint, faces } = field;

  const value = getRuleValue(form.rules, path);
  const defaultValue = getRuleValue(getDefaultRules(form.rules.variant), path);
  const isChanged = value !== defaultValue;
  const changeNote = isChanged
    ? t('houseRules.defaultValue', { value: formatNumber(defaultValue) })
    : undefined;
  const description = { label, hint, faces, changeNote };
  if (editor.isLocked) return <RuleValueRow {...description} value={value} />;

  const hasError = form.invalidPaths.includes(path) && !isFocused;
  const validBackground = isChanged ? colors.teamBTint : colors.background;

  function handleFocus() {
    setIsFocused(true);
    rowTracker.trackRow(path);
  }

  function handleBlur() {
    setIsFocused(false);
    rowTracker.untrackRow(path);
    form.formatText(path);
  }

  return (
    <RuleRow
      {...description}
      ref={(row) => rowTracker.registerRow(path, row)}
      collapsable={false}
      detail={hasError && <FieldError message={t('houseRules.rangeError', { ...range })} />}
    >
      <ControlFrame
        hasError={hasError}
        focusColor={isFocused ? colors.primary : undefined}
        style={{ width, backgroundColor: hasError ? colors.dangerTint : validBackground }}
      >
        <BareTextInput
          aria-label={[sectionTitle, label, hint].filter(Boolean).join(', ')}
          accessibilityHint={changeNote}
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          value={form.getText(path)}
          onChangeText={(text) => form.setText(path, text)}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={styles.input}
        />
      </ControlFrame>
    </RuleRow>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingHorizontal: 4,
    paddingVertical: 4,
    fontFamily: TYPOGRAPHY.score.fontFamily,
    fontSize: 19,
    textAlign: 'center',
  },
});
