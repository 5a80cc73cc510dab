import type { TFunction } from 'i18next';
import type { BuyResult } from '../../services/PurchaseService';
import type { ActionResult } from '../../store/AppActions';

/** How a purchase or a restore ended. `notStored` means that Pro is owned and the write failed. */
export type PurchaseOutcome =
  | { status: 'unlocked' | 'pending' | 'cancelled' | 'unavailable' | 'nothingToRestore' | 'notStored' }
  | { status: 'refused'; message: string };

export function getBuyOutcome(result: ActionResult<BuyResult>): PurchaseOutcome {
  if (!result.ok) return { status: 'notStored' };
  switch (result.value.status) {
    case 'purchased':
      return { status: 'unlocked' };
    case 'failed':
      return { status: 'refused', message: result.value.message };
    default:
      return { status: result.value.status };
  }
}

export function getRestoreOutcome(result: ActionResult<boolean | 'unavailable'>): PurchaseOutcome {
  if (!result.ok) return { status: 'notStored' };
  if (result.value === 'unavailable') return { status: 'unavailable' };
  return { status: result.value ? 'unlocked' : 'nothingToRestore' };
}

export function describePurchaseOutcome(outcome: PurchaseOutcome, t: TFunction): string {
  if (outcome.status === 'refused') return t('pro.outcomes.refused', { message: outcome.message });
  return t(`pro.outcomes.${outcome.status}`);
}
