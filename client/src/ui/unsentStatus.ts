import { ApiError } from '@classroom/contract/errors';
import { t } from '@lingui/core/macro';
import type { Kind, Unsent } from '@/sync/outbox';
import { errorMessage } from './errorMessage';

/** A word for where an outbox item stands, and a sentence if it needs one. */
export function unsentStatus({ status, failure, heldBack }: Unsent<Kind>): { label: string; reason?: string } {
  if (status === 'sending') return { label: t`Sending…` };
  if (!failure)
    return { label: t`Queued`, reason: heldBack ? t`It waits for the one before it, which failed.` : undefined };
  const { code, limit } = failure;
  return {
    label: t`Failed`,
    reason: code === 'no_answer' ? t`The school's server didn't answer.` : errorMessage(new ApiError(code, { limit })),
  };
}
