import { useI18n } from '../../i18n/I18nContext';
import { useAppState } from '../../store/StoreContext';
import { Notice } from '../../ui/Notice';

export function UnreadableGamesNotice() {
  const { t } = useI18n();
  const count = useAppState((state) => state.unreadableGameKeys.length);
  if (count === 0) return null;
  return <Notice tone="info" message={t('launch.unreadableGames', { count })} />;
}
