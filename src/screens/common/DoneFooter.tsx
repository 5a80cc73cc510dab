import { useI18n } from '../../i18n/I18nContext';
import { Button } from '../../ui/Button';
import { useGoBack } from '../../ui/useGoBack';
import { ScreenFooter } from '../../ui/ScreenFooter';

/** Closes a sheet whose changes already apply. */
export function DoneFooter({ variant }: { variant?: 'secondary' }) {
  const { t } = useI18n();
  const goBack = useGoBack();
  return (
    <ScreenFooter>
      <Button label={t('common.done')} variant={variant} onPress={goBack} />
    </ScreenFooter>
  );
}
