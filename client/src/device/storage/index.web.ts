import { indexedDbStorage } from './indexedDb';
import type { Storage } from './types';

export const storage: Storage = indexedDbStorage('classroom');
