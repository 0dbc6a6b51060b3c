import { type ComponentType, lazy, Suspense } from 'react';

/**
 * For a screen that two routes show. What two routes import goes into the web app's first download,
 * while what both import on demand stays in a file of its own.
 */
export function sharedScreen(load: () => Promise<ComponentType>): ComponentType {
  const Loaded = lazy(async () => ({ default: await load() }));
  return function SharedScreen() {
    return (
      <Suspense>
        <Loaded />
      </Suspense>
    );
  };
}

export function laterScreen(name: keyof typeof import('./laterScreens')): ComponentType {
  return sharedScreen(async () => (await import('./laterScreens'))[name]);
}
