import { useState } from 'react';
import type { RestorePlan } from '../../domain/restore/planRestore';
import { useServices } from '../../services/ServicesContext';
import type { PickBackupError } from '../../store/BackupActions';
import { useActions } from '../../store/StoreContext';
import { useAsyncAction } from '../common/useAsyncAction';

export interface RestoreRequest {
  plan: RestorePlan;
  continuingGameIds: readonly string[];
}

type RestoreStep =
  | { name: 'intro' }
  | { name: 'checking'; fraction: number }
  | { name: 'rejected'; error: PickBackupError }
  | { name: 'upToDate'; plan: RestorePlan }
  | { name: 'preview'; plan: RestorePlan }
  | { name: 'restoring'; fraction: number }
  | { name: 'interrupted'; request: RestoreRequest }
  | { name: 'restored' };

export interface RestoreFlow {
  step: RestoreStep;
  /** True from the opening of the picker until the file is checked. */
  isPicking: boolean;
  pickFile: () => void;
  restoreBackup: (request: RestoreRequest) => void;
}

/** `onRestoreEnd` is called after each attempt to write, also when the caller has unmounted. */
export function useRestoreFlow(onRestoreEnd?: (isComplete: boolean) => void): RestoreFlow {
  const actions = useActions();
  const { device } = useServices();
  const [step, setStep] = useState<RestoreStep>({ name: 'intro' });

  const pickAction = useAsyncAction(async () => {
    const result = await actions.pickBackup((fraction) => setStep({ name: 'checking', fraction }));
    if (!result.ok) {
      setStep({ name: 'rejected', error: result.error });
      return;
    }
    const plan = result.value;
    if (plan !== null) setStep(plan.hasChanges ? { name: 'preview', plan } : { name: 'upToDate', plan });
  });

  const restoreAction = useAsyncAction(async (request: RestoreRequest) => {
    setStep({ name: 'restoring', fraction: 0 });
    const result = await actions.restoreBackup(request.plan, {
      continuingGameIds: request.continuingGameIds,
      onProgress: (fraction) => setStep({ name: 'restoring', fraction }),
    });
    device.playHaptic(result.ok ? 'success' : 'error');
    setStep(result.ok ? { name: 'restored' } : { name: 'interrupted', request });
    onRestoreEnd?.(result.ok);
  });

  return {
    step,
    isPicking: pickAction.isPending,
    pickFile: pickAction.run,
    restoreBackup: restoreAction.run,
  };
}
