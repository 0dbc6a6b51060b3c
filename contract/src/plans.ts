export const plans = ['monthly', 'annual', 'family_annual'] as const;
export type Plan = (typeof plans)[number];
