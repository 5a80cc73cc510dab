import { Alert } from 'react-native';
import type { DialogService } from '../DialogService';

// `cancelable` and `onDismiss` apply to Android, where the back button or a tap outside closes an alert.
export const alertDialogService: DialogService = {
  showMessage: ({ title, message, dismissLabel }) =>
    new Promise((resolve) => {
      const dismiss = () => resolve();
      Alert.alert(title, message, [{ text: dismissLabel, onPress: dismiss }], {
        cancelable: true,
        onDismiss: dismiss,
      });
    }),

  requestConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      const cancel = () => resolve(false);
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: cancel },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: cancel },
      );
    }),
};
