import { createStore, useStore } from 'zustand';

export const DEFAULT_LANGUAGE_TAG = 'en-US';

function buildLocale(languageTag: string) {
  const { language, region = null } = new Intl.Locale(languageTag);
  return { languageTag, languageCode: language, regionCode: region, languageRegionCode: region };
}

const localeStore = createStore(() => ({ locales: [buildLocale(DEFAULT_LANGUAGE_TAG)] }));

/**
 * Sets the locales that expo-localization reports, most preferred first: `setDeviceLocales('de-CH', 'en-US')`.
 * Mounted components update, so wrap a call after rendering in `act`. Each test starts with en-US.
 */
export function setDeviceLocales(...languageTags: string[]) {
  localeStore.setState({ locales: languageTags.map(buildLocale) });
}

export function getDeviceLocales() {
  return localeStore.getState().locales;
}

export function useDeviceLocales() {
  return useStore(localeStore, (state) => state.locales);
}
