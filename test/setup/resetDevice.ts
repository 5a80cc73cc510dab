import { DEFAULT_LANGUAGE_TAG, setDeviceLocales } from './deviceLocales';

beforeEach(() => {
  setDeviceLocales(DEFAULT_LANGUAGE_TAG);
});
