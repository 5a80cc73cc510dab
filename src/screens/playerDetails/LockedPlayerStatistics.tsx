import Handshake from 'lucide-react-native/icons/handshake';
import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import Swords from 'lucide-react-native/icons/swords';
import { EMPTY_PLAYER_TOTALS } from '../../domain/statistics/playerTotals';
import { useI18n } from '../../i18n/I18nContext';
import { Card, ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { LockedStatisticsPanel } from '../common/LockedStatisticsPanel';
import { listStatistics } from './listStatistics';
import { StatisticGrid } from './StatisticGrid';

export function LockedPlayerStatistics() {
  const i18n = useI18n();
  const { t } = i18n;
  return (
    <>
      <Card>
        <LockedStatisticsPanel
          title={t('statistics.lockedPlayerTitle')}
          message={t('statistics.lockedPlayerMessage')}
        />
      </Card>
      <StatisticGrid isLocked statistics={listStatistics(EMPTY_PLAYER_TOTALS, 0, i18n)} />
      <ListCard>
        <ListRow title={t('statistics.recentResults')} icon={History} trailingIcon={Lock} />
        <ListRow title={t('statistics.partners')} icon={Handshake} trailingIcon={Lock} />
        <ListRow title={t('statistics.opponents')} icon={Swords} trailingIcon={Lock} />
      </ListCard>
    </>
  );
}
