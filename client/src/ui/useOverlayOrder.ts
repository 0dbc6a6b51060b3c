import { useEffect, useId, useMemo } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

const useOpenIds = create<string[]>(() => []);

/** Whether a later overlay covers this one. Closing it also returns the focus to whatever opened it. Browsers only. */
export function useOverlayOrder(open: boolean): { covered: boolean } {
  const id = useId();
  const active = open && Platform.OS === 'web';
  // Read while rendering: by the time effects run, a field with autoFocus has taken the focus.
  const opener = useMemo(() => (active ? (document.activeElement as HTMLElement | null) : null), [active]);

  useEffect(() => {
    if (!active) return;
    useOpenIds.setState((ids) => [...ids, id], true);
    return () => {
      useOpenIds.setState((ids) => ids.filter((each) => each !== id), true);
      setTimeout(() => document.activeElement === document.body && opener?.focus());
    };
  }, [active, id, opener]);

  return { covered: useOpenIds((ids) => ids.slice(0, -1).includes(id)) };
}
