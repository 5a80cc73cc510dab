import { LANGUAGES, type Language } from '../../src/domain/profile';
import type { DeviceName } from './devices';

export type Theme = 'light' | 'dark';

export interface Configuration {
  language: Language;
  device: DeviceName;
  themes: Theme[];
}

const REFERENCE: Configuration = { language: 'en', device: 'phone', themes: ['light', 'dark'] };

function createConfiguration(language: Language, device: DeviceName): Configuration {
  return language === REFERENCE.language && device === REFERENCE.device
    ? REFERENCE
    : { language, device, themes: ['light'] };
}

export const CONFIGURATIONS_BY_COVERAGE = {
  reference: [REFERENCE],
  /** Adds the languages with the longest texts on the narrowest screen. */
  narrow: [REFERENCE, createConfiguration('de', 'small'), createConfiguration('fr', 'small')],
  /** Every language on every device. */
  full: LANGUAGES.flatMap((language) =>
    (['phone', 'small', 'tablet'] as const).map((device) => createConfiguration(language, device)),
  ),
};

export type Coverage = keyof typeof CONFIGURATIONS_BY_COVERAGE;
