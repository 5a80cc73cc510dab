import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import type { Player } from '../../domain/profile';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { Suit } from '../../ui/cards/Suit';
import { TEAM_SUITS } from '../../ui/cards/suits';
import { TEAM_COLOR_NAMES } from '../../ui/theme/colors';
import { MIN_TOUCH_SIZE, RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/ThemeContext';
import { Touchable } from '../../ui/Touchable';
import { useAppNavigation } from '../common/useAppNavigation';
import { findSeatedTeamIndex } from './seating';
import type { NewGameForm } from './useNewGameForm';

const SUIT_SIZE = 12;

function PlayerChip({ form, player }: { form: NewGameForm; player: Player }) {
  const { t } = useI18n();
  const colors = useColors();
  const teamIndex = findSeatedTeamIndex(form.seating, player.id);
  const isSeated = teamIndex !== undefined;
  const isDisabled = !isSeated && form.openTeamIndex === undefined;
  const backgroundColor = isSeated ? colors[TEAM_COLOR_NAMES[teamIndex]] : colors.surface;
  const unseatedColor = isDisabled ? 'textMuted' : 'text';

  return (
    <Touchable
      role="checkbox"
      label={
        isSeated
          ? t('newGame.seatedPlayer', { player: player.name, team: form.teamNames[teamIndex] })
          : player.name
      }
      aria-checked={isSeated}
      disabled={isDisabled}
      hasHaptic
      onPress={() => form.togglePlayer(player.id)}
      style={[
        styles.chip,
        styles.outlined,
        { backgroundColor, borderColor: isSeated ? backgroundColor : colors.border },
      ]}
    >
      {isSeated && (
        <View style={styles.suit}>
          <Suit suit={TEAM_SUITS[teamIndex]} size={SUIT_SIZE} color={colors.onTeam} />
        </View>
      )}
      <AppText
        variant="bodyStrong"
        color={isSeated ? 'onTeam' : unseatedColor}
        style={isSeated && styles.seatedName}
      >
        {player.name}
      </AppText>
    </Touchable>
  );
}

export function PlayerChips({ form }: { form: NewGameForm }) {
  const { t, compareNames } = useI18n();
  const colors = useColors();
  const navigation = useAppNavigation();
  const sortedPlayers = [...form.players].sort((first, second) => compareNames(first.name, second.name));

  return (
    <View style={styles.chips}>
      {sortedPlayers.map((player) => (
        <PlayerChip key={player.id} form={form} player={player} />
      ))}
      <Touchable
        label={t('players.addPlayer')}
        onPress={() => navigation.navigate('PlayerName')}
        style={styles.chip}
      >
        <Plus size={20} color={colors.primary} />
        <AppText variant="secondaryStrong" color="primary">
          {t('players.addPlayer')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 8,
  },
  outlined: { paddingHorizontal: 20, paddingVertical: 4, borderWidth: 1, borderRadius: RADII.panel },
  // The suit takes no width, so seating a player never moves the other chips.
  suit: { position: 'absolute', left: 12 },
  seatedName: { left: 8 },
});
