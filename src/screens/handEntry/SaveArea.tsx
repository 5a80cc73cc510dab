import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import { useServices } from '../../services/ServicesContext';
import { useActions, useAppState } from '../../store/StoreContext';
import { Button } from '../../ui/Button';
import { Keypad } from '../../ui/keypad/Keypad';
import { Notice } from '../../ui/Notice';
import { CONTENT_COLUMN } from '../../ui/theme/metrics';
import { describeActionError } from '../common/describeActionError';
import { useAsyncAction } from '../common/useAsyncAction';
import { useHandForm, useHandFormState } from './HandFormContext';
import { ScreenFooter } from '../../ui/ScreenFooter';
import { isEmptyNewHand } from '../../domain/handDraft';

/** The Save button, or the keypad that contains it, with the error of a failed write. */
export function SaveArea({ onSaved }: { onSaved: () => void }) {
  const { t } = useI18n();
  const { device, dialogs } = useServices();
  const { saveHand } = useActions();
  const form = useHandForm();
  const isKeypadVisible = useHandFormState((state) => state.focus !== null);
  const hasDraftWriteFailed = useAppState((state) => state.hasDraftWriteFailed);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function confirmEmptyHand(): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: t('handEntry.emptyTitle'),
      message: t('handEntry.emptyMessage'),
      confirmLabel: t('common.save'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: false,
    });
  }

  const saveAction = useAsyncAction(async () => {
    const { draft } = form.store.getState();
    if (isEmptyNewHand(draft, form.game) && !(await confirmEmptyHand())) return;
    setErrorMessage(null);
    const result = await saveHand(draft);
    if (result.ok) {
      onSaved();
      return;
    }
    device.playHaptic('error');
    if (result.error.code === 'invalidHand') form.showIssues(result.error.issues);
    else setErrorMessage(describeActionError(result.error, t));
  });

  const message = errorMessage ?? (hasDraftWriteFailed ? t('handEntry.draftNotStored') : null);
  return (
    <>
      {message !== null && (
        <View style={styles.notice}>
          <Notice tone="error" message={message} />
        </View>
      )}
      {isKeypadVisible ? (
        <Keypad
          operator="plus"
          onPressKey={form.pressKey}
          onNext={form.focusNextField}
          onHide={form.hideKeypad}
          submitLabel={t('handEntry.save')}
          onSubmit={saveAction.run}
        />
      ) : (
        <ScreenFooter>
          <Button
            label={t('handEntry.save')}
            icon={Check}
            isBusy={saveAction.isPending}
            onPress={saveAction.run}
          />
        </ScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { ...CONTENT_COLUMN, paddingVertical: 4 },
});
