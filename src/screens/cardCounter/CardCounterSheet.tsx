import { useRef, useState, type ComponentRef } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import {
  calculateCardPoints,
  countCards,
  EMPTY_CARD_COUNTS,
  getCardKinds,
  type CardCounts,
  type CardKind,
} from '../../domain/cardCounts';
import { setDraftCardCounts } from '../../domain/handDraft';
import { useI18n } from '../../i18n/I18nContext';
import type { ScreenProps } from '../../navigation/routes';
import { useActions } from '../../store/StoreContext';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { Keypad } from '../../ui/keypad/Keypad';
import {
  applyKey,
  createNumberInput,
  getInputValue,
  type KeypadKey,
  type NumberInput,
} from '../../ui/keypad/numberInput';
import { ScoreText } from '../../ui/ScoreText';
import { Sheet } from '../../ui/Sheet';
import { TeamLabel } from '../../ui/TeamLabel';
import { TextButton } from '../../ui/TextButton';
import { useGoBack } from '../../ui/useGoBack';
import { useDraft } from '../common/useDraft';
import { useGameSnapshot } from '../common/useGameSnapshot';
import { CardRow } from './CardRow';
import { CloseButton } from '../../ui/CloseButton';
import { ScreenFooter } from '../../ui/ScreenFooter';

const MAX_DIGIT_COUNT = 2;
const MAX_POINTS_WIDTH = 120;

export function CardCounterSheet({ route }: ScreenProps<'CardCounter'>) {
  const { gameId, teamIndex, field } = route.params;
  const { t, formatNumber } = useI18n();
  const goBack = useGoBack();
  const { updateDraft } = useActions();
  const { rulesSnapshot: rules, teams } = useGameSnapshot(gameId);
  const { draft, changeEntry } = useDraft(gameId);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const rowHeights = useRef<number[]>([]);
  const [focus, setFocus] = useState<{ kind: CardKind; input: NumberInput } | null>(null);

  const kinds = getCardKinds(field, rules);
  const counts = draft.cardCounts[teamIndex][field] ?? EMPTY_CARD_COUNTS;
  const points = calculateCardPoints(counts, field, rules);
  const teamName = teams[teamIndex].name;

  function setCounts(nextCounts: CardCounts) {
    updateDraft(gameId, (currentDraft) => setDraftCardCounts(currentDraft, teamIndex, field, nextCounts));
  }

  function scrollToKind(kind: CardKind | undefined) {
    if (kind === undefined) return;
    const precedingHeights = rowHeights.current.slice(0, kinds.indexOf(kind));
    scrollViewRef.current?.scrollTo({ y: precedingHeights.reduce((top, height) => top + height, 0) });
  }

  function focusKind(kind: CardKind | undefined) {
    setFocus(kind === undefined ? null : { kind, input: createNumberInput(counts[kind]) });
    scrollToKind(kind);
  }

  function pressKey(key: KeypadKey) {
    if (!focus) return;
    const input = applyKey(focus.input, key, MAX_DIGIT_COUNT);
    setFocus({ ...focus, input });
    setCounts({ ...counts, [focus.kind]: getInputValue(input) });
  }

  function replaceCounts(nextCounts: CardCounts) {
    setFocus(null);
    setCounts(nextCounts);
  }

  function applyPoints() {
    changeEntry(teamIndex, { [field]: points });
    goBack();
  }

  const submitLabel = t('cardCounter.use', { points });
  const footer = focus ? (
    <Keypad
      operator="plus"
      onPressKey={pressKey}
      onNext={() => focusKind(kinds[kinds.indexOf(focus.kind) + 1])}
      onHide={() => setFocus(null)}
      submitLabel={submitLabel}
      onSubmit={applyPoints}
    />
  ) : (
    <ScreenFooter>
      <View style={styles.total}>
        <AppText color="textMuted" style={styles.cardCount}>
          {t('cardCounter.cardCount', { count: countCards(counts) })}
        </AppText>
        <TextButton label={t('common.clear')} onPress={() => replaceCounts(EMPTY_CARD_COUNTS)} />
        <View style={styles.points}>
          <ScoreText size={34} maxWidth={MAX_POINTS_WIDTH}>
            {formatNumber(points)}
          </ScoreText>
        </View>
      </View>
      <Button label={submitLabel} onPress={applyPoints} />
    </ScreenFooter>
  );

  return (
    <Sheet
      title={t('cardCounter.title')}
      subtitle={
        <TeamLabel
          teamIndex={teamIndex}
          name={[teamName, t(`scoreLines.${field}`)].join(' · ')}
          variant="label"
        />
      }
      action={<CloseButton />}
      footer={footer}
      scrollViewProps={{ ref: scrollViewRef, onLayout: () => scrollToKind(focus?.kind) }}
    >
      <ListCard>
        {kinds.map((kind, index) => (
          <CardRow
            key={kind}
            kind={kind}
            field={field}
            rules={rules}
            teamIndex={teamIndex}
            teamName={teamName}
            value={counts[kind]}
            isFocused={focus?.kind === kind}
            onChange={(count) => replaceCounts({ ...counts, [kind]: count })}
            onPressValue={() => focusKind(kind)}
            onLayout={({ nativeEvent }) => (rowHeights.current[index] = nativeEvent.layout.height)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  cardCount: { marginRight: 4 },
  points: { flexGrow: 1, alignItems: 'flex-end' },
});
