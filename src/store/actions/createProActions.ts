import { createSuccess } from '../../domain/result';
import type { ActionContext } from '../ActionContext';
import type { ActionResult, ProActions } from '../AppActions';
import { commitSettings } from '../commits';
import { CONFLICT, SUCCESS } from '../commonResults';

export function createProActions(context: ActionContext): ProActions {
  const { services, getState, enqueue } = context;

  function unlockPro(): Promise<ActionResult> {
    return enqueue(async () => {
      const { profile } = getState();
      if (profile === null) return CONFLICT;
      if (profile.settings.proUnlocked) return SUCCESS;
      return commitSettings(context, {
        proUnlocked: true,
        proCheckedAt: services.getCurrentTime().toISOString(),
      });
    });
  }

  async function unlockIfOwned<Outcome>(outcome: Outcome, isOwned: boolean): Promise<ActionResult<Outcome>> {
    const result = isOwned ? await unlockPro() : SUCCESS;
    return result.ok ? createSuccess(outcome) : result;
  }

  return {
    subscribeToPurchases: () => services.purchases.subscribe(async () => (await unlockPro()).ok),

    loadProduct: () => services.purchases.getProduct(),

    async buyPro() {
      const outcome = await services.purchases.buy();
      return unlockIfOwned(outcome, outcome.status === 'purchased');
    },

    async restorePro() {
      const outcome = await services.purchases.restore();
      return unlockIfOwned(outcome, outcome === true);
    },
  };
}
