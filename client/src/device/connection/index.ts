import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connection } from './types';

// Left on, NetInfo tests the internet by calling a host of Google's.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connection: Connection = {
  watch: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
  },
};
