import Eraser from 'lucide-react-native/icons/eraser';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { getOtherTeamIndex, type TeamIndex } from '../../domain/pair';
import { STANDARD_PENALTIES } from '../../domain/sharedTeamHand';
import { validateHand } from '../../domain/validateHand';
import { useI18n } from '../../i18n/I18nContext';
import type { ScreenProps } from '../../navigation/routes';
import { AppText } from '../../ui/AppText';
import { ListCard } from '../../ui/Card';
import { Keypad } from '../../ui/keypad/Keypad';
import { NumberField } from '../../ui/keypad/NumberField';
import {
  applyKey,
  createNumberInput,
  getInputValue,
  type KeypadKey,
  type NumberInput,
} from '../../ui/keypad/numberInput';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { describeHandIssue } from '../common/describeHandIssue';
import { DoneFooter } from '../common/DoneFooter';
import { TeamPicker } from '../common/TeamPicker';
import { useDraft } from '../common/useDraft';
import { useGameSnapshot } from '../common/useGameSnapshot';

const MAX_DIGIT_COUNT = 4;

/** A free amount that is being typed. It is added to `basePoints` with every key. */
interface FreeAmount {
  basePoints: number;
  input: NumberInput;
}

export function AdjustmentsSheet({ route }: ScreenProps<'Adjustments'>) {
  const { t, formatSignedNumber } = useI18n();
  const game = useGameSnapshot(route.params.gameId);
  const { draft, changeEntry } = useDraft(game.id);
  const [teamIndex, setTeamIndex] = useState(route.params.teamIndex);
  const [freeAmount, setFreeAmount] = useState<FreeAmount | null>(null);
  const points = draft.entries[teamIndex].adjustmentPoints;
  const issue = validateHand(draft.entries, game.rulesSnapshot).find(
    (handIssue) => handIssue.teamIndex === teamIndex && handIssue.field === 'adjustmentPoints',
  );

  function setPoints(adjustmentPoints: number) {
    changeEntry(teamIndex, { adjustmentPoints });
  }

  function selectTeam(nextTeamIndex: TeamIndex) {
    setTeamIndex(nextTeamIndex);
    setFreeAmount(null);
  }

  function startTyping(isNegative: boolean) {
    setFreeAmount({ basePoints: points, input: { ...createNumberInput(0), isNegative } });
  }

  function pressKey(key: KeypadKey) {
    if (!freeAmount) return;
    const input = applyKey(freeAmount.input, key, MAX_DIGIT_COUNT);
    setFreeAmount({ ...freeAmount, input });
    setPoints(freeAmount.basePoints + getInputValue(input));
  }

  const footer = freeAmount ? (
    <Keypad
      operator="sign"
      onPressKey={pressKey}
      onNext={() => selectTeam(getOtherTeamIndex(teamIndex))}
      onHide={() => setFreeAmount(null)}
      submitLabel={t('common.done')}
      onSubmit={() => setFreeAmount(null)}
    />
  ) : (
    <DoneFooter />
  );

  return (
    <Sheet
      title={t('scoreLines.adjustmentPoints')}
      subtitle={
        <AppText variant="secondary" color="textMuted">
          {t('adjustments.hint')}
        </AppText>
      }
      footer={footer}
    >
      <TeamPicker
        game={game}
        value={teamIndex}
        onChange={selectTeam}
        describeTeam={(index) => formatSignedNumber(draft.entries[index].adjustmentPoints)}
      />
      {freeAmount ? (
        <NumberField
          label={t('adjustments.addTo', { team: game.teams[teamIndex].name })}
          teamIndex={teamIndex}
          value={getInputValue(freeAmount.input)}
          input={freeAmount.input}
          hasPlusSign
          onPress={() => setFreeAmount(null)}
        />
      ) : (
        <>
          {issue && <Notice tone="error" message={describeHandIssue(issue, game.rulesSnapshot, t)} />}
          <ListCard>
            {STANDARD_PENALTIES.map((penalty) => (
              <ListRow
                key={penalty.kind}
                title={t(`adjustments.${penalty.kind}`)}
                value={formatSignedNumber(penalty.points)}
                trailingIcon={Plus}
                onPress={() => setPoints(points + penalty.points)}
              />
            ))}
            <ListRow title={t('adjustments.otherPenalty')} onPress={() => startTyping(true)} />
            <ListRow title={t('adjustments.bonus')} onPress={() => startTyping(false)} />
            <ListRow title={t('common.clear')} trailingIcon={Eraser} onPress={() => setPoints(0)} />
          </ListCard>
        </>
      )}
    </Sheet>
  );
}
