import { type Ref, useEffect, useRef } from 'react';
import type { View } from 'react-native';

/** A screen that comes to the front takes the focus: to where it was when the screen was left, or else to the title. */
export function useScreenFocus(inFront: boolean): Ref<View> {
  const root = useRef<View & HTMLElement>(null);
  const last = useRef<HTMLElement>(null);

  useEffect(() => {
    const screen = root.current;
    if (!inFront || !screen) return;
    const active = document.activeElement;
    if (!screen.contains(active) && !active?.closest('[aria-modal]')) {
      const title = screen.querySelector('h1');
      title?.setAttribute('tabindex', '-1');
      (last.current?.isConnected ? last.current : title)?.focus({ preventScroll: true });
    }
    // Not a field, since returning to one would raise a phone's keyboard.
    const remember = ({ target }: FocusEvent) => {
      last.current = (target as HTMLElement).closest('a, button');
    };
    screen.addEventListener('focusin', remember);
    return () => screen.removeEventListener('focusin', remember);
  }, [inFront]);

  return root;
}
