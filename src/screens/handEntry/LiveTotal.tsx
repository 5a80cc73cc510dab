import { StyleSheet, View } from 'react-native';
import { calculateHandScore } from '../../domain/calculateHandScore';
import { getHandIndex } from '../../domain/game';
import { calculateTotalsBeforeHand } from '../../domain/gameTotals';
import type { TeamIndex } from '../../domain/pair';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { ScoreText } from '../../ui/ScoreText';
import { TeamLabel } from '../../ui/TeamLabel';
import { getTeamColors } from '../../ui/theme/colors';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/ThemeContext';
import { MAX_CONTROL_FONT_SCALE } from '../../ui/theme/typography';
import { useColumnWidth } from '../../ui/useContentWidth';
import { useHandForm, useHandFormState } from './HandFormContext';

const TILE_PADDING = 8;

/** A team's score for the hand as entered so far, and its total after this hand. */
export function LiveTotal({ teamIndex }: { teamIndex: TeamIndex }) {
  const { t, formatSignedNumber } = useI18n();
  const { game } = useHandForm();
  const { tint } = getTeamColors(useColors(), teamIndex);
  const maxWidth = useColumnWidth() - 2 * TILE_PADDING;
  const handIndex = useHandFormState(({ draft }) => getHandIndex(game, draft.handId));
  const score = useHandFormState(({ draft }) =>
    calculateHandScore(draft.entries[teamIndex], game.rulesSnapshot),
  );
  const total = calculateTotalsBeforeHand(game, handIndex)[teamIndex] + score;
  const team = game.teams[teamIndex].name;
  const scoreText = formatSignedNumber(score);

  return (
    <View
      accessible
      aria-label={t('handEntry.liveTotal', { team, score: scoreText, total })}
      style={[styles.tile, { backgroundColor: tint }]}
    >
      <TeamLabel
        teamIndex={teamIndex}
        name={team}
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      />
      <ScoreText size={29} maxWidth={maxWidth} color={score < 0 ? 'danger' : 'text'}>
        {scoreText}
      </ScoreText>
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {t('handEntry.total', { total })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: TILE_PADDING,
    paddingVertical: 5,
    borderRadius: RADII.button,
  },
});
