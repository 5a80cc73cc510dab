import BookOpen from 'lucide-react-native/icons/book-open';
import Languages from 'lucide-react-native/icons/languages';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { StyleSheet, View } from 'react-native';
import { THEME_SETTINGS } from '../../domain/profile';
import { useI18n } from '../../i18n/I18nContext';
import { selectCurrentGroup, selectIsPro, selectSettings } from '../../store/selectors';
import { useActions, useAppState } from '../../store/StoreContext';
import { AppText } from '../../ui/AppText';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TabHeader } from '../../ui/TabHeader';
import { useColors } from '../../ui/theme/ThemeContext';
import { useAppNavigation } from '../common/useAppNavigation';
import { useDialogs } from '../common/useDialogs';
import { LANGUAGE_NAMES } from '../language/languageNames';
import { DataSection } from './data/DataSection';
import { ProCard } from './ProCard';

function AppearanceSection() {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const { setTheme } = useActions();
  const { reportFailure } = useDialogs();
  const { theme, language } = useAppState(selectSettings);
  return (
    <Section title={t('settings.appearance')}>
      <SegmentedControl
        label={t('settings.appearance')}
        segments={THEME_SETTINGS.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={theme}
        onChange={(value) => void setTheme(value).then(reportFailure)}
      />
      <ListCard>
        <ListRow
          icon={Languages}
          title={t('settings.language')}
          value={language === 'auto' ? t('settings.automaticLanguage') : LANGUAGE_NAMES[language]}
          onPress={() => navigation.navigate('Language')}
        />
      </ListCard>
    </Section>
  );
}

function GroupSection() {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const group = useAppState(selectCurrentGroup);
  const isPro = useAppState(selectIsPro);
  return (
    <Section title={group.name}>
      <ListCard>
        <ListRow
          icon={SlidersHorizontal}
          title={t('houseRules.title')}
          subtitle={isPro ? t(`variants.${group.rules.variant}`) : undefined}
          value={isPro ? undefined : t('settings.proBadge')}
          onPress={() => navigation.navigate('HouseRules')}
        />
        <ListRow
          icon={BookOpen}
          title={t('guide.title')}
          onPress={() => navigation.navigate('ScoringGuide')}
        />
      </ListCard>
    </Section>
  );
}

export function SettingsScreen() {
  const { t } = useI18n();
  const colors = useColors();
  return (
    <Screen header={<TabHeader title={t('tabs.settings')} />}>
      <ProCard />
      <AppearanceSection />
      <GroupSection />
      <DataSection />
      <View style={styles.privacy}>
        <ShieldCheck size={20} color={colors.textMuted} />
        <AppText variant="caption" color="textMuted" align="center">
          {t('settings.privacy')}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacy: { alignItems: 'center', gap: 4, paddingHorizontal: 32, paddingVertical: 12 },
});
