import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Player } from '../../domain/profile';
import { useI18n } from '../../i18n/I18nContext';
import { useActions } from '../../store/StoreContext';
import { AppText } from '../../ui/AppText';
import { Avatar } from '../../ui/Avatar';
import { HeroPanel } from '../../ui/HeroPanel';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/ThemeContext';
import { TYPOGRAPHY, MAX_CONTROL_FONT_SCALE } from '../../ui/theme/typography';
import { Touchable } from '../../ui/Touchable';
import { useHasRoomForAvatar } from '../../ui/useHasRoomForAvatar';
import { useAppNavigation } from '../common/useAppNavigation';
import { useAsyncAction } from '../common/useAsyncAction';
import { useDialogs } from '../common/useDialogs';
import { usePlayerDeletion } from './usePlayerDeletion';
import { fitNameFontSize } from '../../ui/fitFontSize';
import { useContentWidth } from '../../ui/useContentWidth';

const AVATAR_SIZE = 64;
const AVATAR_GAP = 16;

/** At a font scale of 1. */
const MIN_ACTION_WIDTH = 88;

function ActionButton({
  label,
  icon: Icon,
  onPress,
}: {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
}) {
  const colors = useColors();
  const flexBasis = MIN_ACTION_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.action, { flexBasis, backgroundColor: colors.surfaceMuted }]}
    >
      <Icon size={20} color={colors.text} />
      <AppText variant="caption" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

export function PlayerHero({ player }: { player: Player }) {
  const { t, formatDate } = useI18n();
  const navigation = useAppNavigation();
  const { setPlayerHidden } = useActions();
  const { reportFailure } = useDialogs();
  const hasAvatar = useHasRoomForAvatar();
  const nameWidth = useContentWidth() - (hasAvatar ? AVATAR_SIZE + AVATAR_GAP : 0);
  const fontSize = fitNameFontSize(player.name, TYPOGRAPHY.title.fontSize, nameWidth);
  const requestDeletion = usePlayerDeletion(player);
  const visibilityToggle = useAsyncAction(async () => {
    reportFailure(await setPlayerHidden(player.id, !player.hidden));
  });

  return (
    <HeroPanel>
      <View style={styles.identity}>
        {hasAvatar && <Avatar name={player.name} size={AVATAR_SIZE} />}
        <View style={styles.texts}>
          <AppText
            role="heading"
            variant="title"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={{ fontSize }}
          >
            {player.name}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {player.hidden
              ? t('players.hiddenStatus')
              : t('players.addedOn', { date: formatDate(player.createdAt) })}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <ActionButton
          label={t('players.rename')}
          icon={Pencil}
          onPress={() => navigation.navigate('PlayerName', { playerId: player.id })}
        />
        <ActionButton
          label={t(player.hidden ? 'players.unhide' : 'players.hide')}
          icon={player.hidden ? Eye : EyeOff}
          onPress={visibilityToggle.run}
        />
        <ActionButton label={t('common.delete')} icon={Trash2} onPress={requestDeletion} />
      </View>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: AVATAR_GAP },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 4 },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingVertical: 10,
    borderRadius: RADII.control,
  },
});
