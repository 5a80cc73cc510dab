import { useState } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import type { ActionError, ActionResult } from '../../store/AppActions';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { describeActionError } from './describeActionError';
import { useAsyncAction } from './useAsyncAction';
import { useGoBack } from '../../ui/useGoBack';
import { CloseButton } from '../../ui/CloseButton';

interface NameSheetProps {
  title: string;
  fieldLabel: string;
  submitLabel: string;
  initialName?: string;
  saveName: (name: string) => Promise<ActionResult<unknown>>;
}

/** A form with one name field. It closes once `saveName` succeeds, and keeps the text when it fails. */
export function NameSheet({ title, fieldLabel, submitLabel, initialName = '', saveName }: NameSheetProps) {
  const { t } = useI18n();
  const closeScreen = useGoBack();
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<ActionError | null>(null);

  const submission = useAsyncAction(async () => {
    setError(null);
    const result = await saveName(name);
    if (result.ok) closeScreen();
    else setError(result.error);
  });

  function changeName(text: string) {
    setName(text);
    setError(null);
  }

  return (
    <Sheet title={title} action={<CloseButton />}>
      <TextField
        label={fieldLabel}
        placeholder={fieldLabel}
        value={name}
        onChangeText={changeName}
        onSubmitEditing={() => submission.run()}
        errorMessage={error && describeActionError(error, t)}
        autoFocus
        autoCapitalize="words"
        clearButtonMode="while-editing"
        returnKeyType="done"
        submitBehavior="submit"
      />
      <Button label={submitLabel} onPress={submission.run} isBusy={submission.isPending} />
    </Sheet>
  );
}
