import { Alert } from 'react-native';

import type { DialogPresenter } from '../services';

export const deviceDialogPresenter: DialogPresenter = {
  showConfirmation: ({ title, message, confirmLabel, cancelLabel }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
        ],
        // Android's back button and a tap outside the dialog call only `onDismiss`.
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
