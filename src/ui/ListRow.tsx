import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { BUTTON_HEIGHT } from './theme/metrics';
import { useColors } from './theme/ThemeContext';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  /** Shown before the title, for content that is not an icon. */
  leading?: ReactNode;
  /** Shown at the end, such as a switch. Only a row without `onPress` may contain a control. */
  trailing?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailingIcon?: LucideIcon | null;
  onPress?: () => void;
  /** Makes the row one option of a single choice. */
  isChecked?: boolean;
  isExpanded?: boolean;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon: Icon,
  leading,
  trailing,
  onPress,
  trailingIcon: TrailingIcon = onPress ? ChevronRight : null,
  isChecked,
  isExpanded,
  isDestructive = false,
}: ListRowProps) {
  const colors = useColors();
  const content = (
    <>
      {Icon && <Icon size={22} color={isDestructive ? colors.danger : colors.primary} />}
      {leading}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText color={isDestructive ? 'danger' : 'text'}>{title}</AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && <AppText color="textMuted">{value}</AppText>}
      </View>
      {trailing}
      {TrailingIcon && <TrailingIcon size={20} color={isChecked ? colors.primary : colors.textMuted} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={[title, subtitle, value].filter(Boolean).join(', ')}
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  titles: { flexGrow: 1, flexBasis: '50%' },
});
