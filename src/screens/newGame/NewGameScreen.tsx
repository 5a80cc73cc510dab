import Shuffle from 'lucide-react-native/icons/shuffle';
import { useRef, useState, type ComponentRef } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { validateGameSetup, type SetupIssue } from '../../domain/gameSetup';
import type { TeamIndex } from '../../domain/pair';
import { useI18n } from '../../i18n/I18nContext';
import { selectNewGameRules } from '../../store/selectors';
import { useActions, useAppState } from '../../store/StoreContext';
import { BackButton } from '../../ui/BackButton';
import { Button } from '../../ui/Button';
import { Keypad } from '../../ui/keypad/Keypad';
import { useTeamNumberInput } from '../../ui/keypad/useTeamNumberInput';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Section } from '../../ui/Section';
import { TeamColumns } from '../../ui/TeamColumns';
import { describeActionError, describeNameIssue } from '../common/describeActionError';
import { useAppNavigation } from '../common/useAppNavigation';
import { useAsyncAction } from '../common/useAsyncAction';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useStartWithConfirmation } from '../common/useStartWithConfirmation';
import { GameOptions } from './GameOptions';
import { PlayerChips } from './PlayerChips';
import { countEmptySeats } from './seating';
import { StartingTotals } from './StartingTotals';
import { TeamCard } from './TeamCard';
import { useNewGameForm } from './useNewGameForm';
import { ScreenFooter } from '../../ui/ScreenFooter';

const MAX_TOTAL_DIGIT_COUNT = 5;

export function NewGameScreen() {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const { startGame } = useActions();
  const startWithConfirmation = useStartWithConfirmation();
  const rules = useAppState(selectNewGameRules);
  const form = useNewGameForm();
  const numberInput = useTeamNumberInput(form.startingTotals, form.setStartingTotal, MAX_TOTAL_DIGIT_COUNT);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [isFromPaper, setIsFromPaper] = useState(false);
  const [hasAttemptedStart, setHasAttemptedStart] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const { setup } = form;
  const playerIds = form.players.map((player) => player.id);
  const issues = setup && hasAttemptedStart ? validateGameSetup(setup, rules, playerIds) : [];
  const nameIssues = issues.filter((issue) => issue.field === 'teamName');
  const invalidTotalIndexes = issues.flatMap((issue) =>
    issue.field === 'startingTotal' ? [issue.teamIndex] : [],
  );
  const isKeypadVisible = numberInput.focusedTeamIndex !== null;
  const hideKeypad = numberInput.keypadProps.onHide;

  const allowLeaving = useDiscardGuard(form.hasTypedInput, t('newGame.discardTitle'));

  function revealIssues(setupIssues: SetupIssue[]) {
    if (setupIssues.some((issue) => issue.field === 'teamName')) scrollViewRef.current?.scrollTo({ y: 0 });
    else showStartingTotals(setupIssues.find((issue) => issue.field === 'startingTotal')?.teamIndex);
  }

  function showStartingTotals(teamIndex: TeamIndex = 0) {
    Keyboard.dismiss();
    setIsFromPaper(true);
    numberInput.focusTeam(teamIndex);
  }

  function toggleFromPaper() {
    if (isFromPaper) {
      setIsFromPaper(false);
      hideKeypad();
    } else {
      showStartingTotals();
    }
  }

  /** The starting totals are the last section, so this keeps them above the keypad. */
  function scrollToStartingTotals() {
    if (isKeypadVisible) scrollViewRef.current?.scrollToEnd();
  }

  const startAction = useAsyncAction(async () => {
    hideKeypad();
    if (!setup) return;
    setHasAttemptedStart(true);
    setErrorMessage(null);
    const result = await startWithConfirmation((options) => startGame(setup, options));
    if (result === null) return;
    if (result.ok) {
      allowLeaving();
      navigation.popTo('Tabs', { screen: 'PlayTab' });
    } else if (result.error.code === 'invalidSetup') revealIssues(result.error.issues);
    else if (result.error.code === 'proRequired') navigation.navigate('Pro');
    else setErrorMessage(describeActionError(result.error, t));
  });

  const footer = isKeypadVisible ? (
    <Keypad
      operator="sign"
      {...numberInput.keypadProps}
      submitLabel={t('common.done')}
      onSubmit={hideKeypad}
    />
  ) : (
    <ScreenFooter>
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
      <Button
        label={setup ? t('newGame.start') : t('newGame.pickMore', { count: countEmptySeats(form.seating) })}
        isDisabled={!setup}
        isBusy={startAction.isPending}
        onPress={startAction.run}
      />
    </ScreenFooter>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('play.newGame')} left={<BackButton />} />}
      footer={footer}
      scrollViewProps={{
        ref: scrollViewRef,
        onLayout: scrollToStartingTotals,
        onContentSizeChange: scrollToStartingTotals,
      }}
    >
      <TeamColumns>
        {(teamIndex) => (
          <TeamCard
            form={form}
            teamIndex={teamIndex}
            hasError={nameIssues.some((issue) => issue.teamIndex === teamIndex)}
            onFocusName={hideKeypad}
          />
        )}
      </TeamColumns>
      {nameIssues.slice(0, 1).map(({ teamIndex, nameIssue }) => (
        <Notice
          key={teamIndex}
          tone="error"
          message={
            nameIssue.code === 'duplicate' ? t('newGame.sameTeamNames') : describeNameIssue(nameIssue, t)
          }
        />
      ))}
      <Button
        label={t('newGame.shuffle')}
        icon={Shuffle}
        variant="secondary"
        isDisabled={!setup}
        onPress={form.shuffleTeams}
      />
      <Section title={t('newGame.players')}>
        <PlayerChips form={form} />
      </Section>
      <GameOptions form={form} isFromPaper={isFromPaper} onToggleFromPaper={toggleFromPaper} />
      {isFromPaper && (
        <StartingTotals form={form} numberInput={numberInput} invalidTeamIndexes={invalidTotalIndexes} />
      )}
    </Screen>
  );
}
