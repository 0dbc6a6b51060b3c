import type { ReactNode } from 'react';
import { FullWindowOverlay } from 'react-native-screens';

/** Over everything. A modal would not do: iOS refuses to present one beside an open dialog or picker. */
export function Cover({ children }: { children: ReactNode }) {
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
}

/** An app turns inactive before iOS pictures it for the switcher, so the cover is up in time. */
export function useHiddenFromSwitcher(_hidden: boolean): void {}
