import { t } from '@lingui/core/macro';
import { Alert } from 'react-native';
import type { Confirm } from './types';

/** Phones use the system's alert, which can appear over an open dialog. */
export const confirm: Confirm = ({ title, message, action, danger }) =>
  new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: t`Cancel`, style: 'cancel', onPress: () => resolve(false) },
        { text: action, style: danger ? 'destructive' : 'default', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });

export function ConfirmHost() {
  return null;
}
