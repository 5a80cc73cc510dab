import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { Notice } from '../../ui/Notice';
import { TextField } from '../../ui/TextField';
import { useColors } from '../../ui/theme/ThemeContext';
import { MAX_CONTROL_FONT_SCALE } from '../../ui/theme/typography';
import { Touchable } from '../../ui/Touchable';
import { describeActionError } from '../common/describeActionError';
import type { AddPlayerForm } from './useAddPlayerForm';

function AddButton({ onPress }: { onPress: () => void }) {
  const { t } = useI18n();
  const colors = useColors();
  return (
    <Touchable
      label={t('players.add')}
      onPress={onPress}
      style={[styles.addButton, { backgroundColor: colors.surfaceMuted }]}
    >
      <Plus size={20} color={colors.primary} />
      <AppText variant="label" color="primary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {t('players.add')}
      </AppText>
    </Touchable>
  );
}

export function AddPlayerField({ form, shouldFocus }: { form: AddPlayerForm; shouldFocus: boolean }) {
  const { t } = useI18n();
  return (
    <>
      <TextField
        // Remounting applies `autoFocus`, which unlike `focus()` waits until the native view is attached.
        key={String(shouldFocus)}
        autoFocus={shouldFocus}
        label={t('players.nameLabel')}
        placeholder={t('players.nameLabel')}
        value={form.text}
        onChangeText={form.changeText}
        onSubmitEditing={form.submitText}
        errorMessage={form.error && describeActionError(form.error, t)}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        trailing={<AddButton onPress={form.submitText} />}
      />
      {form.unsavedNames.map((name) => (
        <Notice
          key={name}
          tone="error"
          message={t('players.notSaved', { name })}
          action={{ label: t('common.retry'), onPress: () => form.retryName(name) }}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  addButton: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingLeft: 12, paddingRight: 16 },
});
