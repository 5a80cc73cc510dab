import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { createI18n } from '../i18n/createI18n';
import { I18nContext } from '../i18n/I18nContext';
import { resolveLocale } from '../i18n/resolveLocale';
import { useServices } from '../services/ServicesContext';
import { useAppState } from '../store/StoreContext';
import { DARK_COLORS, LIGHT_COLORS } from '../ui/theme/colors';
import { ThemeContext } from '../ui/theme/ThemeContext';

/** Provides the language and theme of the settings. Both follow the device until the profile is loaded. */
export function SettingsProvider({ children }: PropsWithChildren) {
  const { device } = useServices();
  const languageSetting = useAppState((state) => state.profile?.settings.language ?? 'auto');
  const themeSetting = useAppState((state) => state.profile?.settings.theme ?? 'system');

  const { language, formatLocale } = resolveLocale(languageSetting, useLocales());
  const i18n = useMemo(() => createI18n({ language, formatLocale }), [language, formatLocale]);

  const systemScheme = useColorScheme();
  const isDark = (themeSetting === 'system' ? systemScheme : themeSetting) === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;

  useEffect(() => device.setColorScheme(themeSetting), [device, themeSetting]);
  useEffect(() => device.setBackgroundColor(colors.background), [device, colors]);

  return (
    <I18nContext value={i18n}>
      <ThemeContext value={colors}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </ThemeContext>
    </I18nContext>
  );
}
