import { useIsFocused } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useI18n } from '../i18n/I18nContext';
import { ListCard } from './Card';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { HEADER_HEIGHT } from './ScreenHeader';
import { BACKDROP_COLOR, SHADOWS } from './theme/colors';
import { CONTENT_COLUMN, RADII } from './theme/metrics';
import { useAndroidBackHandler } from './useAndroidBackHandler';

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
}

export function MenuButton({ onPress }: { onPress: () => void }) {
  return <IconButton label={useI18n().t('common.menu')} icon={Ellipsis} onPress={onPress} />;
}

/**
 * A pull-down menu under the header's `MenuButton`. It is an overlay and not a `Modal`, because iOS cannot
 * present a sheet while a `Modal` is being dismissed.
 */
export function Menu({ items, onClose }: { items: readonly MenuItem[]; onClose: () => void }) {
  const { t } = useI18n();
  const top = useSafeAreaInsets().top + HEADER_HEIGHT;
  useAndroidBackHandler(useIsFocused(), onClose);

  function selectItem(item: MenuItem) {
    onClose();
    item.onPress();
  }

  return (
    <View aria-modal onAccessibilityEscape={onClose} style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Pressable
        role="button"
        aria-label={t('common.closeMenu')}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <View style={[styles.column, { marginTop: top }]}>
        <View style={styles.menu}>
          <ScrollView bounces={false}>
            <ListCard>
              {items.map((item) => (
                <ListRow
                  key={item.label}
                  title={item.label}
                  icon={item.icon}
                  trailingIcon={null}
                  isDestructive={item.isDestructive}
                  onPress={() => selectItem(item)}
                />
              ))}
            </ListCard>
          </ScrollView>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: BACKDROP_COLOR },
  overlay: { zIndex: 2 },
  column: { ...CONTENT_COLUMN, flexShrink: 1, alignItems: 'flex-end', pointerEvents: 'box-none' },
  menu: { flexShrink: 1, width: 280, borderRadius: RADII.card, boxShadow: SHADOWS.overlay },
});
