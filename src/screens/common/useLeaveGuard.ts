import { usePreventRemove } from '@react-navigation/native';
import { useAppNavigation } from './useAppNavigation';

/** While `isEnabled`, the screen is left only after `canLeave` resolves to true. Not for form sheets. */
export function useLeaveGuard(isEnabled: boolean, canLeave: () => Promise<boolean>): void {
  const navigation = useAppNavigation();
  usePreventRemove(isEnabled, ({ data }) => {
    void canLeave().then((isAllowed) => {
      if (isAllowed) navigation.dispatch(data.action);
    });
  });
}
