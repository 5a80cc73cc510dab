import { StyleSheet, View } from 'react-native';
import { calculateScoreLines } from '../../domain/calculateHandScore';
import type { TeamIndex } from '../../domain/pair';
import type { ScoreLine, ScoreLineKind } from '../../domain/scoreLine';
import { getSpecialHand, type TeamHandField } from '../../domain/teamHand';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { TeamColumns } from '../../ui/TeamColumns';
import { getTeamColors, TEAM_COLOR_NAMES } from '../../ui/theme/colors';
import { MIN_TOUCH_SIZE, RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/ThemeContext';
import { MAX_CONTROL_FONT_SCALE } from '../../ui/theme/typography';
import { Touchable } from '../../ui/Touchable';
import { describeScoreLine } from '../common/describeScoreLine';
import { useAppNavigation } from '../common/useAppNavigation';
import { FieldIssues } from './FieldIssues';
import { ScrollTarget } from './FormScrollView';
import { useControlName, useHandForm, useHandFormState, useHasIssue } from './HandFormContext';
import { Note } from './Note';

type SpecialSheet = 'SpecialCanastas' | 'SpecialPenalties' | 'SpecialHand';

const SHEETS_BY_LINE_KIND: Partial<Record<ScoreLineKind, SpecialSheet>> = {
  sevensCanastas: 'SpecialCanastas',
  acesCanastas: 'SpecialCanastas',
  wildCanastas: 'SpecialCanastas',
  incompleteSevens: 'SpecialPenalties',
  incompleteAces: 'SpecialPenalties',
  incompleteWilds: 'SpecialPenalties',
  heldSets: 'SpecialPenalties',
  specialHand: 'SpecialHand',
};

const VALIDATED_FIELDS_BY_LINE_KIND: Partial<Record<ScoreLineKind, TeamHandField[]>> = {
  incompleteSevens: ['hasIncompleteSevens'],
  incompleteAces: ['hasIncompleteAces'],
  incompleteWilds: ['hasIncompleteWilds'],
  specialHand: ['specialHand'],
};

const VALIDATED_FIELDS = Object.values(VALIDATED_FIELDS_BY_LINE_KIND).flat();

function useOpenSheet(): (sheet: SpecialSheet, teamIndex: TeamIndex) => void {
  const navigation = useAppNavigation();
  const form = useHandForm();
  return (sheet, teamIndex) => {
    form.hideKeypad();
    if (sheet === 'SpecialHand') navigation.navigate(sheet, { gameId: form.game.id, teamIndex });
    else navigation.navigate(sheet, { gameId: form.game.id });
  };
}

function SheetButton({ sheet, label }: { sheet: SpecialSheet; label: string }) {
  const colors = useColors();
  const openSheet = useOpenSheet();
  return (
    <Touchable
      label={label}
      onPress={() => openSheet(sheet, 0)}
      style={[styles.button, { backgroundColor: colors.surfaceMuted }]}
    >
      <AppText
        variant="caption"
        color="primary"
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface SpecialChipProps {
  teamIndex: TeamIndex;
  sheet: SpecialSheet;
  label: string;
  line: ScoreLine;
}

function SpecialChip({ teamIndex, sheet, label, line }: SpecialChipProps) {
  const { t, formatSignedNumber } = useI18n();
  const colors = useColors();
  const openSheet = useOpenSheet();
  const { tint } = getTeamColors(colors, teamIndex);
  const hasError = useHasIssue(teamIndex, VALIDATED_FIELDS_BY_LINE_KIND[line.kind] ?? []);
  const borderColor = hasError ? colors.danger : tint;
  const points = formatSignedNumber(line.points);

  return (
    <Touchable
      label={t('handEntry.option', { label: useControlName(teamIndex, label), option: points })}
      onPress={() => openSheet(sheet, teamIndex)}
      style={[styles.chip, { backgroundColor: tint, borderColor }]}
    >
      <AppText variant="caption" color={TEAM_COLOR_NAMES[teamIndex]}>
        {label}
      </AppText>
      <AppText variant="label" color={line.points < 0 ? 'danger' : 'text'}>
        {points}
      </AppText>
    </Touchable>
  );
}

function TeamSpecials({ teamIndex }: { teamIndex: TeamIndex }) {
  const { t } = useI18n();
  const rules = useHandForm().game.rulesSnapshot;
  const entry = useHandFormState(({ draft }) => draft.entries[teamIndex]);
  return (
    <>
      {calculateScoreLines(entry, rules).map((line) => {
        const sheet = SHEETS_BY_LINE_KIND[line.kind];
        const label = describeScoreLine(line.kind, entry, t);
        return (
          sheet && (
            <SpecialChip key={line.kind} teamIndex={teamIndex} sheet={sheet} label={label} line={line} />
          )
        );
      })}
      {getSpecialHand(entry) !== null && <Note>{t('specials.replacesScore')}</Note>}
    </>
  );
}

/** Opens the sheets for what an ordinary Modern American hand lacks, and lists what they have set. */
export function SpecialsRow() {
  const { t } = useI18n();
  return (
    <ScrollTarget fields={VALIDATED_FIELDS}>
      <View style={styles.buttons}>
        <SheetButton sheet="SpecialCanastas" label={t('specials.canastas')} />
        <SheetButton sheet="SpecialPenalties" label={t('specials.penalties')} />
        <SheetButton sheet="SpecialHand" label={t('scoreLines.specialHand')} />
      </View>
      <TeamColumns>{(teamIndex) => <TeamSpecials teamIndex={teamIndex} />}</TeamColumns>
      <FieldIssues fields={VALIDATED_FIELDS} />
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 6, paddingTop: 4 },
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    padding: 4,
    borderRadius: RADII.control,
  },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 6,
    marginTop: 6,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderWidth: 2,
    borderRadius: RADII.control,
  },
});
