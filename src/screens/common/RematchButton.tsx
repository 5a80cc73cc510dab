import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ComponentProps } from 'react';
import { useI18n } from '../../i18n/I18nContext';
import { useActions } from '../../store/StoreContext';
import { Button } from '../../ui/Button';
import { useAppNavigation } from './useAppNavigation';
import { useAsyncAction } from './useAsyncAction';
import { useDialogs } from './useDialogs';
import { useStartWithConfirmation } from './useStartWithConfirmation';

type RematchButtonProps = { gameId: string } & Pick<ComponentProps<typeof Button>, 'variant' | 'style'>;

export function RematchButton({ gameId, ...buttonProps }: RematchButtonProps) {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const { startRematch } = useActions();
  const { reportFailure } = useDialogs();
  const startWithConfirmation = useStartWithConfirmation();

  const rematch = useAsyncAction(async () => {
    const result = await startWithConfirmation((options) => startRematch(gameId, options));
    if (result === null) return;
    if (result.ok) navigation.navigate('Tabs', { screen: 'PlayTab' });
    else if (result.error.code === 'proRequired') navigation.navigate('Pro');
    else reportFailure(result);
  });

  return (
    <Button
      label={t('play.rematch')}
      icon={RotateCw}
      onPress={rematch.run}
      isBusy={rematch.isPending}
      {...buttonProps}
    />
  );
}
