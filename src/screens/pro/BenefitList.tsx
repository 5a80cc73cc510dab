import Check from 'lucide-react-native/icons/check';
import Image from 'lucide-react-native/icons/image';
import Layers from 'lucide-react-native/icons/layers';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '../../i18n/I18nContext';
import { AppText } from '../../ui/AppText';
import { IconBadge } from '../../ui/IconBadge';
import { useColors } from '../../ui/theme/ThemeContext';

const BENEFITS = [
  { key: 'groups', icon: Users },
  { key: 'houseRules', icon: SlidersHorizontal },
  { key: 'modernAmerican', icon: Layers },
  { key: 'statistics', icon: Trophy },
  { key: 'shareCards', icon: Image },
] as const;

export function BenefitList({ isUnlocked }: { isUnlocked: boolean }) {
  const { t } = useI18n();
  const colors = useColors();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} accessible style={styles.benefit}>
          <IconBadge icon={icon} />
          <View style={styles.texts}>
            <AppText variant="heading">{t(`pro.benefits.${key}.title`)}</AppText>
            <AppText variant="secondary" color="textMuted">
              {t(`pro.benefits.${key}.description`)}
            </AppText>
          </View>
          {isUnlocked && <Check size={22} color={colors.primary} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: 16, paddingHorizontal: 8, paddingTop: 8 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
