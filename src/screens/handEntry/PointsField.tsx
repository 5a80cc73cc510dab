import Calculator from 'lucide-react-native/icons/calculator';
import { StyleSheet } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import { NumberField } from '../../ui/keypad/NumberField';
import { getTeamColors } from '../../ui/theme/colors';
import { CONTROL_HEIGHT } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/ThemeContext';
import { Touchable } from '../../ui/Touchable';
import { useAppNavigation } from '../common/useAppNavigation';
import { isSameField, type PointsFieldId } from './fieldOrder';
import {
  useControlName,
  useHandForm,
  useHandFormState,
  useHasIssue,
  useNumericField,
} from './HandFormContext';

/** A sum of card values, typed on the keypad or taken from the Card Counter. */
export function PointsField({ warning, ...fieldId }: PointsFieldId & { warning?: string }) {
  const { teamIndex, field } = fieldId;
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const form = useHandForm();
  const { accent, tint } = getTeamColors(useColors(), teamIndex);
  const label = useControlName(teamIndex, t(`scoreLines.${field}`));

  function openCardCounter() {
    form.hideKeypad();
    navigation.navigate('CardCounter', { gameId: form.game.id, teamIndex, field });
  }

  return (
    <NumberField
      label={label}
      teamIndex={teamIndex}
      value={useNumericField(teamIndex, field)}
      input={useHandFormState(({ focus }) => (focus && isSameField(focus, fieldId) ? focus.input : null))}
      hasError={useHasIssue(teamIndex, [field])}
      warning={warning}
      onPress={() => form.focusField(fieldId)}
      trailing={
        <Touchable
          label={t('handEntry.countCards', { label })}
          onPress={openCardCounter}
          style={[styles.counterButton, { backgroundColor: tint }]}
        >
          <Calculator size={22} color={accent} />
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  counterButton: { width: CONTROL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
