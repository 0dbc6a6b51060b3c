import { reasonOf } from '../../platform/operatorError';

export type Finding =
  | { level: 'ok'; subject: string; found: string }
  | { level: 'warn' | 'FAIL'; subject: string; found: string; mend: string };

export const ok = (subject: string, found: string): Finding => ({ level: 'ok', subject, found });

export const warn = (subject: string, found: string, mend: string): Finding => ({
  level: 'warn',
  subject,
  found,
  mend,
});

export const fail = (subject: string, found: string, mend: string): Finding => ({
  level: 'FAIL',
  subject,
  found,
  mend,
});

/** `attempt` answers with what it found, or throws. */
export function tried(subject: string, mend: string, attempt: () => Promise<string>): Promise<Finding> {
  return attempt().then(
    (found) => ok(subject, found),
    (error: unknown) => fail(subject, reasonOf(error), mend),
  );
}
