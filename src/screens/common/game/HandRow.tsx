import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { StyleSheet, View } from 'react-native';
import type { Game, Hand } from '../../../domain/game';
import { TEAM_INDEXES, type Pair } from '../../../domain/pair';
import { useI18n } from '../../../i18n/I18nContext';
import { useActions } from '../../../store/StoreContext';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { MIN_TOUCH_SIZE } from '../../../ui/theme/metrics';
import { useColors } from '../../../ui/theme/ThemeContext';
import { MAX_CONTROL_FONT_SCALE } from '../../../ui/theme/typography';
import { Touchable } from '../../../ui/Touchable';
import { useAppNavigation } from '../useAppNavigation';
import { useDeleteHand } from '../useDeleteHand';
import { HandCell } from './HandCell';
import { HAND_NUMBER_WIDTH, useHandCellWidth } from './handRowLayout';

interface HandRowProps {
  game: Game;
  hand: Hand;
  runningTotals: Pair<number>;
  /** A tap edits the hand and a long press deletes it. Otherwise a tap shows its details. */
  isEditable: boolean;
}

export function HandRow({ game, hand, runningTotals, isEditable }: HandRowProps) {
  const { t, formatNumber, formatSignedNumber } = useI18n();
  const colors = useColors();
  const navigation = useAppNavigation();
  const { openDraft } = useActions();
  const deleteHand = useDeleteHand();
  const cellWidth = useHandCellWidth();
  const number = hand.index + 1;
  const label = t('scoreboard.handSummary', {
    number,
    firstTeam: game.teams[0].name,
    firstScore: formatSignedNumber(hand.entries[0].score),
    secondTeam: game.teams[1].name,
    secondScore: formatSignedNumber(hand.entries[1].score),
  });

  function showDetails() {
    navigation.navigate('HandDetails', { gameId: game.id, handId: hand.id });
  }

  function editHand() {
    openDraft(game.id, hand.id);
    navigation.navigate('HandEntry', { gameId: game.id });
  }

  const content = (
    <>
      <AppText
        variant="heading"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.number}
      >
        {formatNumber(number)}
      </AppText>
      {TEAM_INDEXES.map((teamIndex) => (
        <HandCell
          key={teamIndex}
          entry={hand.entries[teamIndex]}
          teamIndex={teamIndex}
          runningTotal={runningTotals[teamIndex]}
          width={cellWidth}
        />
      ))}
    </>
  );

  if (!isEditable) {
    return (
      <Touchable label={label} onPress={showDetails} style={styles.cells}>
        {content}
        <View style={styles.chevron}>
          <ChevronRight size={20} color={colors.textMuted} />
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      <Touchable
        label={label}
        accessibilityHint={t('scoreboard.editHint')}
        accessibilityActions={[{ name: 'delete', label: t('scoreboard.deleteHand') }]}
        onAccessibilityAction={() => void deleteHand(hand)}
        onPress={editHand}
        onLongPress={() => void deleteHand(hand)}
        style={styles.cells}
      >
        {content}
      </Touchable>
      <IconButton
        label={t('scoreboard.showDetails', { number })}
        icon={ReceiptText}
        color="textMuted"
        size={20}
        onPress={showDetails}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cells: { flexDirection: 'row', paddingVertical: 10 },
  number: { width: HAND_NUMBER_WIDTH, alignSelf: 'center' },
  chevron: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
