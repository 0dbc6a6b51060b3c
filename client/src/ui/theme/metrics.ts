import { useWindowDimensions } from 'react-native';

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export const radius = 10;
export const touchTarget = 44;
export const readingWidth = 640;
export const floatingShadow = '0 4px 16px rgba(6, 20, 15, 0.28)';

/** True from 768 px, where the tabs become a sidebar and a list sits beside its detail. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= 768;
}
