import { StyleSheet, View } from 'react-native';
import { MIN_STARTING_TOTAL } from '../../domain/gameSetup';
import type { TeamIndex } from '../../domain/pair';
import { useI18n } from '../../i18n/I18nContext';
import { selectNewGameRules } from '../../store/selectors';
import { useAppState } from '../../store/StoreContext';
import { NumberField } from '../../ui/keypad/NumberField';
import type { TeamNumberInput } from '../../ui/keypad/useTeamNumberInput';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { TeamColumns } from '../../ui/TeamColumns';
import { TeamLabel } from '../../ui/TeamLabel';
import type { NewGameForm } from './useNewGameForm';

interface StartingTotalsProps {
  form: NewGameForm;
  numberInput: TeamNumberInput;
  invalidTeamIndexes: readonly TeamIndex[];
}

export function StartingTotals({ form, numberInput, invalidTeamIndexes }: StartingTotalsProps) {
  const { t } = useI18n();
  const target = useAppState((state) => selectNewGameRules(state).target);
  return (
    <Section title={t('newGame.fromPaperHint')}>
      <TeamColumns>
        {(teamIndex) => (
          <View style={styles.column}>
            <TeamLabel
              teamIndex={teamIndex}
              name={form.teamNames[teamIndex]}
              variant="label"
              numberOfLines={1}
            />
            <NumberField
              label={t('controls.teamField', {
                team: form.teamNames[teamIndex],
                field: t('newGame.startingTotal'),
              })}
              teamIndex={teamIndex}
              value={form.startingTotals[teamIndex]}
              input={numberInput.getInput(teamIndex)}
              hasError={invalidTeamIndexes.includes(teamIndex)}
              onPress={() => numberInput.focusTeam(teamIndex)}
            />
          </View>
        )}
      </TeamColumns>
      {invalidTeamIndexes.length > 0 && (
        <Notice
          tone="error"
          message={t('newGame.invalidStartingTotal', { min: MIN_STARTING_TOTAL, target })}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  column: { gap: 4 },
});
