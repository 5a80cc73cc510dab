jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-localization', () => {
  const { getDeviceLocales, useDeviceLocales } = jest.requireActual('./deviceLocales');
  return { getLocales: getDeviceLocales, useLocales: useDeviceLocales };
});
