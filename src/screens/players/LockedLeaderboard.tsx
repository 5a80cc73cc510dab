import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import { Avatar } from '../../ui/Avatar';
import { BrandPanel } from '../../ui/BrandPanel';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { RADII } from '../../ui/theme/metrics';
import { LockedStatisticsPanel } from '../common/LockedStatisticsPanel';
import { useSortedPlayers } from './useSortedPlayers';

/** Lists the players alphabetically, so that the order implies no ranking. */
export function LockedLeaderboard() {
  const { t } = useI18n();
  const players = useSortedPlayers();
  return (
    <>
      <BrandPanel style={styles.panel}>
        <LockedStatisticsPanel
          title={t('statistics.lockedLeaderboardTitle')}
          message={t('statistics.lockedLeaderboardMessage')}
        />
      </BrandPanel>
      {players.length > 0 && (
        <ListCard>
          {players.map(({ id, name }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={t('statistics.lockedLeaderboardColumns')}
              leading={<Avatar name={name} />}
              trailingIcon={Lock}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADII.card },
});
