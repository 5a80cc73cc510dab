import EyeOff from 'lucide-react-native/icons/eye-off';
import { SEAT_COUNT } from '../../domain/dealer';
import type { Player } from '../../domain/profile';
import { useI18n } from '../../i18n/I18nContext';
import { Avatar } from '../../ui/Avatar';
import { ListCard } from '../../ui/Card';
import { IconBadge } from '../../ui/IconBadge';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useAppNavigation } from '../common/useAppNavigation';
import { PlayerProgress } from './PlayerProgress';
import { useSortedPlayers } from './useSortedPlayers';

function PlayerRows({ players }: { players: readonly Player[] }) {
  const navigation = useAppNavigation();
  return (
    <ListCard>
      {players.map(({ id, name, hidden }) => (
        <ListRow
          key={id}
          title={name}
          leading={hidden ? <IconBadge icon={EyeOff} size={40} color="textMuted" /> : <Avatar name={name} />}
          onPress={() => navigation.navigate('PlayerDetails', { playerId: id })}
        />
      ))}
    </ListCard>
  );
}

export function PlayerList() {
  const { t } = useI18n();
  const players = useSortedPlayers();
  const visiblePlayers = players.filter((player) => !player.hidden);
  const hiddenPlayers = players.filter((player) => player.hidden);

  return (
    <>
      {visiblePlayers.length < SEAT_COUNT && <PlayerProgress players={visiblePlayers} />}
      {visiblePlayers.length > 0 && (
        <Section title={t('players.playerCount', { count: visiblePlayers.length })}>
          <PlayerRows players={visiblePlayers} />
        </Section>
      )}
      {hiddenPlayers.length > 0 && (
        <Section title={t('players.hiddenSection')} footnote={t('players.hiddenFootnote')}>
          <PlayerRows players={hiddenPlayers} />
        </Section>
      )}
    </>
  );
}
