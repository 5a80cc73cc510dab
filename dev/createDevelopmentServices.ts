import Joi from 'joi';
import { LANGUAGES } from '../src/domain/profile';
import { createPhoneServices } from '../src/services/phone/createPhoneServices';
import type { Services } from '../src/services/Services';
import { createFakePurchaseService, STORE_SCRIPTS, type StoreScriptName } from './createFakePurchaseService';
import { createDatasetStorage, type DatasetOptions } from './data/createDatasetStorage';
import { DATASETS } from './data/datasets/datasets';
import { FAULTS, type FaultName } from './faults';

export interface DevelopmentOptions extends DatasetOptions {
  purchase?: StoreScriptName;
  fault?: FaultName;
}

const OPTIONS_SCHEMA = Joi.object<DevelopmentOptions>({
  data: Joi.valid(...Object.keys(DATASETS)),
  pro: Joi.valid('1'),
  language: Joi.valid(...LANGUAGES),
  purchase: Joi.valid(...Object.keys(STORE_SCRIPTS)),
  fault: Joi.valid(...Object.keys(FAULTS)),
});

/**
 * Creates the phone's services with a fake store and `standIns`. With `data`, `pro`, `language` or `fault` among
 * `parameters`, or with EXPO_PUBLIC_DATASET set, the storage is in memory. Throws on an unknown value, and
 * lists the valid ones.
 */
export async function createDevelopmentServices(
  parameters: Record<string, string> = {},
  standIns: Partial<Services> = {},
): Promise<Services> {
  const unvalidatedOptions = { data: process.env.EXPO_PUBLIC_DATASET, ...parameters };
  const {
    purchase = 'purchased',
    fault,
    ...datasetOptions
  } = Joi.attempt(unvalidatedOptions, OPTIONS_SCHEMA, {
    stripUnknown: true,
  });
  const services = { ...createPhoneServices(), purchases: createFakePurchaseService(purchase), ...standIns };
  if (!fault && !Object.values(datasetOptions).some(Boolean)) return services;

  const datasetServices = { ...services, storage: await createDatasetStorage(services, datasetOptions) };
  return fault ? { ...datasetServices, ...FAULTS[fault](datasetServices) } : datasetServices;
}
