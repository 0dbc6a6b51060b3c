import type { ComponentType } from 'react';
import { onDemand } from '@/ui/onDemand';
import { ScreenOutline } from './ScreenOutline';

export function laterScreen(name: keyof typeof import('./laterScreens')): ComponentType {
  return onDemand(async () => (await import('./laterScreens'))[name], ScreenOutline);
}
