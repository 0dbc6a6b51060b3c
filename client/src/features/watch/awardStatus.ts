import { t } from '@lingui/core/macro';
import type { Unsent } from '@/sync/outbox';
import { unsentStatus } from '@/ui/unsentStatus';

/** `unsentStatus`, with the refusals that an award meets by waiting put in its own terms. */
export function awardStatus(award: Unsent<'watchAward'>): { label: string; reason?: string } {
  const { failure } = award;
  if (!failure) return unsentStatus(award);
  const label = t`Not counted`;
  if (failure.code === 'not_found')
    return { label, reason: t`The student, the skill or the class is no longer yours.` };
  if (failure.fields?.secondsAgo) return { label, reason: t`It waited for more than 30 days.` };
  return { ...unsentStatus(award), label };
}
