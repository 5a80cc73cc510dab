import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Game, Hand } from '../../domain/game';
import { mapPair, TEAM_INDEXES, type Pair, type TeamIndex } from '../../domain/pair';
import type { ScoreLine, ScoreLineKind } from '../../domain/scoreLine';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { EMPTY_VALUE } from '../../ui/emptyValue';
import { ScoreText } from '../../ui/ScoreText';
import { TeamLabel } from '../../ui/TeamLabel';
import { MAX_CONTROL_FONT_SCALE } from '../../ui/theme/typography';
import { useContentWidth } from '../../ui/useContentWidth';
import { describeScoreLine } from '../common/describeScoreLine';

const CELL_PADDING = 6;

function useCellWidth(): number {
  return useContentWidth() * 0.26;
}

function TeamCells({ children }: { children: (teamIndex: TeamIndex) => ReactNode }) {
  const width = useCellWidth();
  return TEAM_INDEXES.map((teamIndex) => (
    <View key={teamIndex} style={[styles.cell, { width }]}>
      {children(teamIndex)}
    </View>
  ));
}

interface DetailRowProps {
  game: Game;
  label: string;
  /** Each team's value, for the screen reader. */
  values: Pair<string>;
  isEmphasized?: boolean;
  notes?: readonly string[];
  children: (teamIndex: TeamIndex) => ReactNode;
}

function DetailRow({ game, label, values, isEmphasized = false, notes = [], children }: DetailRowProps) {
  const { t } = useI18n();
  const summary = t('handDetails.row', {
    label,
    firstTeam: game.teams[0].name,
    firstValue: values[0],
    secondTeam: game.teams[1].name,
    secondValue: values[1],
  });

  return (
    <View accessible aria-label={[summary, ...notes].join('. ')} style={styles.row}>
      <View style={styles.cells}>
        <AppText variant={isEmphasized ? 'label' : 'secondary'} style={styles.label}>
          {label}
        </AppText>
        <TeamCells>{children}</TeamCells>
      </View>
      {notes.map((note) => (
        <AppText key={note} variant="caption" color="textMuted">
          {note}
        </AppText>
      ))}
    </View>
  );
}

export function TeamNamesRow({ game }: { game: Game }) {
  return (
    <View style={[styles.row, styles.cells]}>
      <View style={styles.label} />
      <TeamCells>
        {(teamIndex) => (
          <TeamLabel
            teamIndex={teamIndex}
            name={game.teams[teamIndex].name}
            variant="label"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          />
        )}
      </TeamCells>
    </View>
  );
}

function ScoreLineValue({ line }: { line: ScoreLine | undefined }) {
  const { formatNumber } = useI18n();
  const textProps = {
    variant: 'secondary',
    align: 'right',
    maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
  } as const;
  if (!line)
    return (
      <AppText {...textProps} color="textMuted">
        {EMPTY_VALUE}
      </AppText>
    );
  return (
    <AppText {...textProps} color={line.points < 0 ? 'danger' : 'text'}>
      {line.count > 1 && (
        <AppText {...textProps} color="textMuted">{`${formatNumber(line.count)} × `}</AppText>
      )}
      {formatNumber(line.points / line.count)}
    </AppText>
  );
}

interface ScoreLineRowProps {
  game: Game;
  hand: Hand;
  kind: ScoreLineKind;
  lines: Pair<ScoreLine | undefined>;
}

export function ScoreLineRow({ game, hand, kind, lines }: ScoreLineRowProps) {
  const { t, formatNumber } = useI18n();
  const scoringTeamIndex = lines[0] ? 0 : 1;
  const notes = lines.flatMap((line) => (line?.reason ? [t(`scoreReasons.${line.reason}`)] : []));
  return (
    <DetailRow
      game={game}
      label={describeScoreLine(kind, hand.entries[scoringTeamIndex], t)}
      values={mapPair(lines, (line) => formatNumber(line?.points ?? 0))}
      notes={[...new Set(notes)]}
    >
      {(teamIndex) => <ScoreLineValue line={lines[teamIndex]} />}
    </DetailRow>
  );
}

export function SumRow(props: Omit<DetailRowProps, 'children' | 'notes'>) {
  const maxWidth = useCellWidth() - CELL_PADDING;
  const { values, isEmphasized } = props;
  return (
    <DetailRow {...props}>
      {(teamIndex) => (
        <ScoreText
          size={isEmphasized ? 21 : 16}
          maxWidth={maxWidth}
          color={isEmphasized ? 'text' : 'textMuted'}
        >
          {values[teamIndex]}
        </ScoreText>
      )}
    </DetailRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, justifyContent: 'center', paddingHorizontal: 16, paddingVertical: 8 },
  cells: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  cell: { alignItems: 'flex-end', paddingLeft: CELL_PADDING },
});
