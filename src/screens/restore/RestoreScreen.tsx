import { usePreventRemove } from '@react-navigation/native';
import { RestoreSteps } from './RestoreSteps';
import { useRestoreFlow } from './useRestoreFlow';
import { useGoBack } from '../../ui/useGoBack';

export function RestoreScreen() {
  const goBack = useGoBack();
  const flow = useRestoreFlow();
  // Leaving during the writes would hide a failure and its Retry button.
  usePreventRemove(flow.step.name === 'restoring', () => undefined);
  return <RestoreSteps flow={flow} onClose={goBack} />;
}
