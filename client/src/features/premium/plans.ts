import { limits } from '@classroom/contract/limits';
import type { Plan } from '@classroom/contract/plans';
import { t } from '@lingui/core/macro';

export function planName(plan: Plan): string {
  return { monthly: t`Monthly`, annual: t`Annual`, family_annual: t`Family annual` }[plan];
}

/** With the store's price, where there is a store. */
export function planTerms(plan: Plan, price?: string): string {
  const others = limits.familyMembers;
  const who = plan === 'family_annual' ? t`For you and up to ${others} others` : t`For you`;
  if (!price) return who;
  return `${plan === 'monthly' ? t`${price} a month` : t`${price} a year`} · ${who}`;
}
