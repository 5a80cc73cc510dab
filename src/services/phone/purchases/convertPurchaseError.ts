import { ErrorCode } from 'expo-iap';
import type { BuyResult } from '../../PurchaseService';

const UNAVAILABLE_CODES: readonly unknown[] = [
  ErrorCode.ConnectionClosed,
  ErrorCode.InitConnection,
  ErrorCode.NetworkError,
  ErrorCode.NotPrepared,
  ErrorCode.ServiceDisconnected,
  ErrorCode.ServiceError,
  ErrorCode.ServiceTimeout,
  ErrorCode.SkuNotFound,
];

/** A rejection is an `Error`, and the error listener's event is a plain object with the same properties. */
function getErrorProperty(error: unknown, propertyName: 'code' | 'message'): unknown {
  return typeof error === 'object' && error !== null ? Reflect.get(error, propertyName) : undefined;
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return getErrorProperty(error, 'code') === code;
}

export function convertPurchaseError(error: unknown): BuyResult {
  if (hasErrorCode(error, ErrorCode.UserCancelled)) return { status: 'cancelled' };
  if (hasErrorCode(error, ErrorCode.DeferredPayment) || hasErrorCode(error, ErrorCode.Pending)) {
    return { status: 'pending' };
  }
  const message = getErrorProperty(error, 'message');
  if (UNAVAILABLE_CODES.includes(getErrorProperty(error, 'code')) || typeof message !== 'string') {
    return { status: 'unavailable' };
  }
  return { status: 'failed', message };
}
