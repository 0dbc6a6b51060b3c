import type { Biometrics } from './types';

export const biometrics: Biometrics = { isEnrolled: async () => false, verify: async () => false };
