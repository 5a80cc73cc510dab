// Hermes lacks Intl.PluralRules, without which i18next applies English plural rules.
import 'intl-pluralrules';
import { createInstance, type TFunction } from 'i18next';
import { CATALOGS } from './catalogs/catalogs';
import type { en } from './catalogs/en';
import { createFormatters, type Formatters } from './createFormatters';
import type { ResolvedLocale } from './resolveLocale';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export interface I18n extends Formatters, ResolvedLocale {
  /** A catalog formats a number with `{{name, number}}`. */
  t: TFunction;
}

export function createI18n(locale: ResolvedLocale): I18n {
  const formatters = createFormatters(locale.formatLocale);
  const instance = createInstance();
  void instance.init({
    lng: locale.language,
    fallbackLng: false,
    initAsync: false,
    resources: { [locale.language]: { translation: CATALOGS[locale.language] } },
    // The output is never parsed as HTML.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('number', formatters.formatNumber);
  return { ...locale, ...formatters, t: instance.t };
}
