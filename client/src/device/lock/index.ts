import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';
import type { Biometrics } from './types';

export const biometrics: Biometrics = {
  isEnrolled: isEnrolledAsync,
  verify: async (promptMessage) => (await authenticateAsync({ promptMessage, disableDeviceFallback: false })).success,
};
