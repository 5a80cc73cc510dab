import { StyleSheet, View } from 'react-native';
import type { ScoredTeamHand } from '../../../domain/game';
import type { TeamIndex } from '../../../domain/pair';
import { countCanastas, getSpecialHand } from '../../../domain/teamHand';
import { useI18n } from '../../../i18n/I18nContext';
import { AppText } from '../../../ui/AppText';
import { CANASTA_FACES, MiniCard, type CardFace } from '../../../ui/cards/MiniCard';
import { ScoreText } from '../../../ui/ScoreText';
import { TEAM_COLOR_NAMES } from '../../../ui/theme/colors';

/** In a narrower cell the running total goes under the score, clear of the other team's numbers. */
const MIN_SINGLE_LINE_WIDTH = 125;

function getCanastaFaces(entry: ScoredTeamHand): CardFace[] {
  return Array.from({ length: countCanastas(entry) }, (_, index) => {
    if (index < entry.naturalCanastas) return CANASTA_FACES.natural;
    return index < entry.naturalCanastas + entry.mixedCanastas ? CANASTA_FACES.mixed : CANASTA_FACES.wild;
  });
}

interface HandCellProps {
  entry: ScoredTeamHand;
  teamIndex: TeamIndex;
  runningTotal: number;
  width: number;
}

/** One team's part of a `HandRow`. */
export function HandCell({ entry, teamIndex, runningTotal, width }: HandCellProps) {
  const { t, formatNumber, formatSignedNumber } = useI18n();
  const specialHand = getSpecialHand(entry);
  const wentOutLabels = {
    no: null,
    out: t('scoreboard.wentOut'),
    concealed: t('scoreboard.wentOutConcealed'),
  };
  const endingLabel = specialHand ? t(`specialHands.${specialHand}.name`) : wentOutLabels[entry.wentOut];

  return (
    <View style={[styles.cell, { width }]}>
      <View style={width >= MIN_SINGLE_LINE_WIDTH && styles.scores}>
        <ScoreText maxWidth={width} color={entry.score < 0 ? 'danger' : 'text'}>
          {formatSignedNumber(entry.score)}
        </ScoreText>
        <AppText variant="caption" color="textMuted">
          {formatNumber(runningTotal)}
        </AppText>
      </View>
      <View style={styles.marks}>
        {getCanastaFaces(entry).map((face, index) => (
          <MiniCard key={index} {...face} />
        ))}
        {endingLabel !== null && (
          <AppText variant="caption" color={TEAM_COLOR_NAMES[teamIndex]} style={styles.ending}>
            {endingLabel}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { gap: 2, paddingRight: 8 },
  scores: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  marks: { minHeight: 18, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 3 },
  ending: { marginLeft: 2 },
});
