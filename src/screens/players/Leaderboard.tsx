import Crown from 'lucide-react-native/icons/crown';
import { useMemo } from 'react';
import { calculateLeaderboard } from '../../domain/statistics/calculateLeaderboard';
import { useI18n } from '../../i18n/I18nContext';
import { selectCurrentGames, selectLastFinishedGame } from '../../store/selectors';
import { useAppState } from '../../store/StoreContext';
import { AppText } from '../../ui/AppText';
import { ListCard } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { IconBadge } from '../../ui/IconBadge';
import { LeaderboardRow } from './LeaderboardRow';
import { useSortedPlayers } from './useSortedPlayers';

/** Requires every game to be loaded. Best hands are those of the last finished game's variant. */
export function Leaderboard() {
  const { t, compareNames } = useI18n();
  const players = useSortedPlayers();
  const games = useAppState(selectCurrentGames);
  const variant = useAppState((state) => selectLastFinishedGame(state)?.rulesSnapshot.variant);
  const entries = useMemo(
    () => calculateLeaderboard(players, games, compareNames),
    [players, games, compareNames],
  );

  if (variant === undefined) {
    return (
      <EmptyState
        illustration={<IconBadge icon={Crown} size={88} color="teamB" background="teamBTint" />}
        title={t('statistics.noGames')}
        message={t('statistics.emptyLeaderboardMessage')}
      />
    );
  }

  const hasOtherVariant = games.some(
    (game) => game.status === 'finished' && game.rulesSnapshot.variant !== variant,
  );
  return (
    <>
      <ListCard>
        {entries.map((entry) => (
          <LeaderboardRow key={entry.player.id} entry={entry} variant={variant} />
        ))}
      </ListCard>
      {hasOtherVariant && (
        <AppText variant="caption" color="textMuted" align="center">
          {t('statistics.bestHandFootnote', { variant: t(`variants.${variant}`) })}
        </AppText>
      )}
    </>
  );
}
