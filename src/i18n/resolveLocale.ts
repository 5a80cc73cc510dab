import { LANGUAGES, type Language, type LanguageSetting } from '../domain/profile';

export interface DeviceLocale {
  languageTag: string;
  languageCode: string | null;
}

export interface ResolvedLocale {
  /** Selects the catalog. */
  language: Language;
  /** The BCP 47 tag that formats numbers and dates. */
  formatLocale: string;
}

/** `deviceLocales` are in the user's order of preference. */
export function resolveLocale(
  setting: LanguageSetting,
  deviceLocales: readonly DeviceLocale[],
): ResolvedLocale {
  const [primaryLocale] = deviceLocales;
  if (setting !== 'auto') {
    const formatLocale = primaryLocale?.languageCode === setting ? primaryLocale.languageTag : setting;
    return { language: setting, formatLocale };
  }

  const [language = 'en'] = deviceLocales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((candidate) => candidate === languageCode),
  );
  return { language, formatLocale: primaryLocale?.languageTag ?? language };
}
