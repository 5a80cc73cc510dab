import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import type { TeamIndex } from '../../domain/pair';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { Avatar } from '../../ui/Avatar';
import { Suit } from '../../ui/cards/Suit';
import { TEAM_SUITS } from '../../ui/cards/suits';
import { BareTextInput } from '../../ui/TextField';
import { getTeamColors, TEAM_COLOR_NAMES } from '../../ui/theme/colors';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/ThemeContext';
import { TYPOGRAPHY } from '../../ui/theme/typography';
import { Touchable } from '../../ui/Touchable';
import { useHasRoomForAvatar } from '../../ui/useHasRoomForAvatar';
import { usePlayerNames } from '../common/usePlayerNames';
import type { NewGameForm } from './useNewGameForm';

interface TeamProps {
  form: NewGameForm;
  teamIndex: TeamIndex;
}

function Seat({ form, teamIndex, playerId }: TeamProps & { playerId: string | null }) {
  const { t } = useI18n();
  const colors = useColors();
  const { getPlayerName } = usePlayerNames();
  const hasAvatar = useHasRoomForAvatar();
  const team = form.teamNames[teamIndex];

  if (playerId === null) {
    const isNext = form.openTeamIndex === teamIndex;
    const outline = { borderColor: getTeamColors(colors, teamIndex).accent, borderWidth: isNext ? 2 : 1 };
    return (
      <Touchable
        label={t('newGame.pickPlayerFor', { team })}
        aria-selected={isNext}
        onPress={() => form.setPreferredTeamIndex(teamIndex)}
        style={[styles.seat, styles.emptySeat, outline]}
      >
        <AppText variant={isNext ? 'label' : 'secondary'} color={TEAM_COLOR_NAMES[teamIndex]} align="center">
          {t('newGame.pickPlayer')}
        </AppText>
      </Touchable>
    );
  }

  const player = getPlayerName(playerId);
  return (
    <Touchable
      label={t('newGame.removePlayer', { player, team })}
      onPress={() => form.togglePlayer(playerId)}
      style={[styles.seat, { backgroundColor: colors.surface }]}
    >
      {hasAvatar && <Avatar name={player} teamIndex={teamIndex} size={38} />}
      <AppText variant="heading" numberOfLines={2}>
        {player}
      </AppText>
    </Touchable>
  );
}

export function TeamCard({
  form,
  teamIndex,
  hasError,
  onFocusName,
}: TeamProps & { hasError: boolean; onFocusName: () => void }) {
  const { t } = useI18n();
  const colors = useColors();
  const { accent, tint } = getTeamColors(colors, teamIndex);
  const defaultName = form.defaultNames[teamIndex];

  return (
    <View style={[styles.card, { backgroundColor: tint, borderColor: hasError ? colors.danger : tint }]}>
      <View style={styles.nameRow}>
        <Suit suit={TEAM_SUITS[teamIndex]} size={13} color={accent} />
        <BareTextInput
          aria-label={t('newGame.teamNameField', { team: defaultName })}
          value={form.typedNames[teamIndex]}
          placeholder={defaultName}
          onChangeText={(name) => form.setTeamName(teamIndex, name)}
          onFocus={onFocusName}
          selectTextOnFocus
          autoCapitalize="words"
          returnKeyType="done"
          style={[styles.nameInput, { color: accent }]}
        />
        <View style={styles.pencil}>
          <Pencil size={18} color={accent} />
        </View>
      </View>
      {form.seating[teamIndex].map((playerId, index) => (
        <Seat key={index} form={form} teamIndex={teamIndex} playerId={playerId} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 6, padding: 6, paddingTop: 2, borderWidth: 2, borderRadius: RADII.card },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingLeft: 4, marginBottom: -2 },
  // The input extends under the pencil, so a tap on the pencil focuses it.
  nameInput: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 0,
    paddingRight: 28,
    fontFamily: TYPOGRAPHY.heading.fontFamily,
  },
  pencil: { position: 'absolute', right: 6, pointerEvents: 'none' },
  seat: {
    flexGrow: 1,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.control,
  },
  emptySeat: { justifyContent: 'center', borderStyle: 'dashed' },
});
