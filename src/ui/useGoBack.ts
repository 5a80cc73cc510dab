import { useNavigation } from '@react-navigation/native';

/** Returns a function that leaves the screen. A second tap during the exit transition does nothing. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
