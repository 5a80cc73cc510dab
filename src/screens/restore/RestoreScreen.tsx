import { usePreventRemove } from '@react-navigation/native';
import { useAppNavigation } from '../common/useAppNavigation';
import { RestoreSteps } from './RestoreSteps';
import { useRestoreFlow } from './useRestoreFlow';

export function RestoreScreen() {
  const navigation = useAppNavigation();
  const flow = useRestoreFlow();
  // Leaving during the writes would hide a failure and its Retry button.
  usePreventRemove(flow.step.name === 'restoring', () => undefined);
  return <RestoreSteps flow={flow} onClose={() => navigation.goBack()} />;
}
