import { useEffect, useEffectEvent } from 'react';

/** While mounted, the browser's Back calls `onClose` and stays on the page. */
export function useBackCloses(onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    // The router's own state is kept, so that it takes both entries for the same screen.
    history.pushState({ ...history.state, covered: true }, '');
    const listener = (): void => close();
    addEventListener('popstate', listener);
    return () => {
      removeEventListener('popstate', listener);
      if (history.state?.covered) history.back();
    };
  }, []);
}

/** A browser has its own history. */
export function useBackLeadsTo(_href: `/${string}` | undefined): void {}
