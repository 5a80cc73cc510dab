import { StyleSheet, View } from 'react-native';
import type { Game } from '../../domain/game';
import { calculateTotals } from '../../domain/gameTotals';
import type { TeamIndex } from '../../domain/pair';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { ProgressBar } from '../../ui/ProgressBar';
import { ScoreText } from '../../ui/ScoreText';
import { TeamLabel } from '../../ui/TeamLabel';
import { TEAM_COLOR_NAMES } from '../../ui/theme/colors';
import { useColumnWidth } from '../../ui/useContentWidth';
import { usePlayerNames } from '../common/usePlayerNames';
import { describeTeamTotal } from '../common/describeTeamTotal';

export const COLUMN_PADDING = 4;
const MIN_TOTAL_SIZE = 50;
/** Enlarges the totals on a tablet. */
const TOTAL_SIZE_PER_WIDTH = 0.29;

export interface TeamProps {
  game: Game;
  teamIndex: TeamIndex;
}

/** A team's names, total and progress. The total is bottom-aligned, so both totals share a line. */
export function TeamStanding({ game, teamIndex }: TeamProps) {
  const { t, formatNumber } = useI18n();
  const { getPartnerNames } = usePlayerNames();
  const maxWidth = useColumnWidth() - 2 * COLUMN_PADDING;
  const team = game.teams[teamIndex];
  const total = calculateTotals(game)[teamIndex];
  const { target } = game.rulesSnapshot;

  return (
    <View style={styles.standing}>
      <View style={styles.names}>
        <TeamLabel teamIndex={teamIndex} name={team.name} />
        <AppText variant="secondary" color="textMuted" numberOfLines={2}>
          {getPartnerNames(team)}
        </AppText>
      </View>
      <View accessible aria-label={describeTeamTotal(game, teamIndex, t)} style={styles.total}>
        <ScoreText size={Math.max(MIN_TOTAL_SIZE, maxWidth * TOTAL_SIZE_PER_WIDTH)} maxWidth={maxWidth}>
          {formatNumber(total)}
        </ScoreText>
      </View>
      <ProgressBar fraction={total / target} color={TEAM_COLOR_NAMES[teamIndex]} />
    </View>
  );
}

const styles = StyleSheet.create({
  standing: { flexGrow: 1, paddingHorizontal: COLUMN_PADDING },
  names: { flexGrow: 1 },
  total: { marginTop: 2, marginBottom: 4 },
});
