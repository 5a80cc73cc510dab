import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import { selectCurrentGroup } from '../../store/selectors';
import { useAppState } from '../../store/StoreContext';
import { AppText } from '../../ui/AppText';
import { MIN_TOUCH_SIZE, RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/ThemeContext';
import { MAX_CONTROL_FONT_SCALE } from '../../ui/theme/typography';
import { Touchable } from '../../ui/Touchable';
import { useAppNavigation } from './useAppNavigation';

/** Shows the current group in a `TabHeader` and opens the group switcher. */
export function GroupButton() {
  const { t } = useI18n();
  const colors = useColors();
  const navigation = useAppNavigation();
  const name = useAppState((state) => selectCurrentGroup(state).name);
  return (
    <Touchable
      label={t('common.switchGroup', { name })}
      onPress={() => navigation.navigate('Groups')}
      style={[styles.button, { backgroundColor: colors.surfaceMuted }]}
    >
      <AppText variant="secondaryStrong" numberOfLines={2} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {name}
      </AppText>
      <ChevronDown size={18} color={colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 16,
    paddingRight: 12,
    borderRadius: RADII.pill,
  },
});
