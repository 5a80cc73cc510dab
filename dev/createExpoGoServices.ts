import { createPhoneServices } from '../src/services/phone/createPhoneServices';
import type { Services } from '../src/services/Services';
import { createFakePurchaseService } from './createFakePurchaseService';

export function createExpoGoServices(): Services {
  return { ...createPhoneServices(), purchases: createFakePurchaseService('purchased') };
}
