import { useAppNavigation } from './useAppNavigation';

/** Returns a `goBack` for the end of an asynchronous action. It does nothing when the user has already left. */
export function useCloseScreen(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
