import Joi from 'joi';
import { LANGUAGES } from '../src/domain/profile';
import { createPhoneServices } from '../src/services/phone/createPhoneServices';
import type { Services } from '../src/services/Services';
import { createFakePurchaseService, STORE_SCRIPTS, type StoreScriptName } from './createFakePurchaseService';
import { createDatasetStorage, type DatasetOptions } from './data/createDatasetStorage';
import { DATASETS } from './data/datasets/datasets';

const OPTIONS_SCHEMA = Joi.object<DatasetOptions & { purchase: StoreScriptName }>({
  data: Joi.valid(...Object.keys(DATASETS)),
  pro: Joi.valid('1'),
  language: Joi.valid(...LANGUAGES),
  purchase: Joi.valid(...Object.keys(STORE_SCRIPTS)).default('purchased'),
});

/**
 * Creates the phone's services with a fake store. With `data`, `pro` or `language` among `parameters`, or
 * with EXPO_PUBLIC_DATASET set, the storage is in memory. Throws on an unknown value, and lists the valid ones.
 */
export async function createDevelopmentServices(parameters: Record<string, string> = {}): Promise<Services> {
  const unvalidatedOptions = { data: process.env.EXPO_PUBLIC_DATASET, ...parameters };
  const { purchase, ...datasetOptions } = Joi.attempt(unvalidatedOptions, OPTIONS_SCHEMA, {
    stripUnknown: true,
  });
  const services = { ...createPhoneServices(), purchases: createFakePurchaseService(purchase) };
  if (!Object.values(datasetOptions).some(Boolean)) return services;
  return { ...services, storage: await createDatasetStorage(services, datasetOptions) };
}
