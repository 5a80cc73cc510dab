import type { Language } from '../../domain/profile';

/** Each language in its own name, so that a user finds it whichever language is active. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  nl: 'Nederlands',
};
