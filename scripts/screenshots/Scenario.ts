import type { TFunction } from 'i18next';
import type { DevelopmentOptions } from '../../dev/createDevelopmentServices';
import type { AppDriver } from './AppDriver';
import type { Coverage } from './configurations';

/** One launch of the preview and the steps that take its screenshots. */
export interface Scenario {
  name: string;
  /** The preview's query parameters. */
  options: Omit<DevelopmentOptions, 'language'>;
  /** Defaults to `'reference'`. */
  coverage?: Coverage;
  /** Fails the scenario when a control that it taps would need a scroll. */
  forbidsScrolling?: boolean;
  /** The console error that the scenario's fault causes. */
  expectedError?: RegExp;
  run: (app: AppDriver, t: TFunction) => Promise<void>;
}
