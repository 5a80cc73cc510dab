import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Group } from '../../domain/profile';
import { useI18n } from '../../i18n/I18nContext';
import { selectGroupGames } from '../../store/selectors';
import { useAppState } from '../../store/StoreContext';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { useColors } from '../../ui/theme/ThemeContext';
import { Touchable } from '../../ui/Touchable';
import { selectVisiblePlayerCount } from '../common/selectVisiblePlayerCount';

/** At a font scale of 1. The buttons move under the name when less width remains beside them. */
const MIN_OPTION_WIDTH = 160;

interface GroupRowProps {
  group: Group;
  isCurrent: boolean;
  onSelect: () => void;
  onRename: () => void;
  /** Omitted for the last group, which cannot be deleted. */
  onDelete?: () => void;
}

export function GroupRow({ group: { id, name }, isCurrent, onSelect, onRename, onDelete }: GroupRowProps) {
  const { t } = useI18n();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const playerCount = useAppState((state) => selectVisiblePlayerCount(state, id));
  const hasActiveGame = useAppState((state) =>
    selectGroupGames(state, id).some((game) => game.status === 'active'),
  );
  const playerCountText = t('players.playerCount', { count: playerCount });
  const statusText = hasActiveGame ? t('groups.gameInProgress') : null;
  const SelectionIcon = isCurrent ? CircleCheck : Circle;

  return (
    <View style={styles.row}>
      <Touchable
        role="radio"
        label={[name, playerCountText, statusText].filter(Boolean).join(', ')}
        aria-checked={isCurrent}
        onPress={onSelect}
        style={[styles.option, { flexBasis: MIN_OPTION_WIDTH * fontScale }]}
      >
        <SelectionIcon size={24} color={isCurrent ? colors.primary : colors.textMuted} />
        <View style={styles.texts}>
          <AppText variant={isCurrent ? 'heading' : 'body'}>{name}</AppText>
          <View style={styles.details}>
            <AppText variant="caption" color="textMuted">
              {playerCountText}
            </AppText>
            {statusText !== null && (
              <AppText variant="caption" color="primary">
                {statusText}
              </AppText>
            )}
          </View>
        </View>
      </Touchable>
      <View style={styles.buttons}>
        <IconButton
          label={t('groups.renameGroup', { name })}
          icon={Pencil}
          size={20}
          color="textMuted"
          onPress={onRename}
        />
        {onDelete && (
          <IconButton
            label={t('groups.deleteGroup', { name })}
            icon={Trash2}
            size={20}
            color="danger"
            onPress={onDelete}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingRight: 4,
  },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 16,
    paddingVertical: 12,
  },
  buttons: { flexDirection: 'row' },
  texts: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
