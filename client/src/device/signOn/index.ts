import { openAuthSessionAsync } from 'expo-web-browser';
import type { SignOnBrowser } from './types';

export const signOnBrowser: SignOnBrowser = {
  client: 'app',
  async open(url) {
    const result = await openAuthSessionAsync(url, 'classroom://sign-on');
    return result.type === 'success' ? result.url : undefined;
  },
};
