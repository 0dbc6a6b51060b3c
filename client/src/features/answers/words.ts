import type { AnswerStatus, AskKind, ChildAnswers } from '@classroom/contract/answers';
import { t } from '@lingui/core/macro';
import { formatDate, formatNumber, formatTime } from '@/i18n/format';
import type { Tone } from '@/ui/Badge';

export const statusTones: Record<AnswerStatus, Tone> = {
  yes: 'good',
  no: 'neutral',
  disagree: 'error',
  missing: 'waiting',
};

export function statusLabel(status: AnswerStatus, kind: AskKind): string {
  if (status === 'missing') return t`No answer`;
  if (kind === 'acknowledgement') return t`Confirmed`;
  return { yes: t`Yes`, no: t`No`, disagree: t`Guardians disagree` }[status];
}

/** Who answered and when, with a date that still means something on paper. */
export function describeSigning({ by, signedName, signedAt, onPaper }: ChildAnswers['answers'][number]): string {
  const [signer, when] = [
    signedName === by || !signedName ? by : `${signedName} (${by})`,
    `${formatDate(signedAt, 0)}, ${formatTime(signedAt)}`,
  ];
  return onPaper ? t`On paper, entered by ${by}, ${when}` : t`Signed by ${signer}, ${when}`;
}

/** Each status that anyone has, with how many. */
export function countedStatuses(
  kind: AskKind,
  countOf: (status: AnswerStatus) => number,
): { status: AnswerStatus; label: string }[] {
  return (['yes', 'no', 'disagree', 'missing'] as const)
    .filter((status) => countOf(status) > 0)
    .map((status) => ({ status, label: `${statusLabel(status, kind)}: ${formatNumber(countOf(status))}` }));
}
