import Minus from 'lucide-react-native/icons/minus';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import { calculateTotals } from '../../domain/gameTotals';
import { getOtherTeamIndex } from '../../domain/pair';
import type { GameResult } from '../../domain/statistics/calculatePlayerStatistics';
import { useI18n } from '../../i18n/I18nContext';
import { ListCard } from '../../ui/Card';
import { IconBadge } from '../../ui/IconBadge';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { usePlayerNames } from '../common/usePlayerNames';
import { getGameDate } from '../../domain/game';
import { isWonByDreamHand } from '../../domain/gameOutcome';

function ResultRow({ result: { game, teamIndex, partnerId, isWin } }: { result: GameResult }) {
  const { t, formatDate } = useI18n();
  const { getPlayerName } = usePlayerNames();
  const totals = calculateTotals(game);
  const title = t(isWin ? 'statistics.won' : 'statistics.lost', {
    ownTotal: totals[teamIndex],
    otherTotal: totals[getOtherTeamIndex(teamIndex)],
  });
  const subtitle = t('statistics.dateAndPartner', {
    date: formatDate(getGameDate(game)),
    name: getPlayerName(partnerId),
  });
  const badge = isWin ? (
    <IconBadge icon={Trophy} size={40} color="onPrimary" background="primary" />
  ) : (
    <IconBadge icon={Minus} size={40} color="textMuted" />
  );

  return (
    <View accessible>
      <ListRow
        title={title}
        subtitle={
          isWonByDreamHand(game) ? [subtitle, t('specialHands.dreamHand.name')].join(' · ') : subtitle
        }
        leading={badge}
      />
    </View>
  );
}

export function RecentResultSection({ results }: { results: readonly GameResult[] }) {
  const { t } = useI18n();
  return (
    <Section title={t('statistics.recentResults')}>
      <ListCard>
        {results.map((result) => (
          <ResultRow key={result.game.id} result={result} />
        ))}
      </ListCard>
    </Section>
  );
}
