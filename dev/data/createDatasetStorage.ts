import type { Language } from '../../src/domain/profile';
import { createI18n } from '../../src/i18n/createI18n';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import type { Services } from '../../src/services/Services';
import { createMemoryStorage } from './createMemoryStorage';
import { DatasetBuilder, requireSuccess } from './DatasetBuilder';
import { DATASETS, type DatasetName } from './datasets/datasets';

export interface DatasetOptions {
  data?: DatasetName;
  pro?: '1';
  language?: Language;
}

/** Builds a dataset in memory. `services.storage`, which holds what the developer entered, is not touched. */
export async function createDatasetStorage(
  services: Services,
  { data = 'empty', pro, language }: DatasetOptions,
): Promise<KeyValueStorage> {
  const storage = createMemoryStorage();
  const builder = new DatasetBuilder({ ...services, storage });
  const { t } = createI18n({ language: language ?? 'en', formatLocale: 'en' });

  await builder.actions.launch(t('common.defaultGroupName'));
  if (language) await requireSuccess(builder.actions.setLanguage(language));
  if (pro) await builder.unlockPro();
  await DATASETS[data](builder);
  return storage;
}
