import { invalidField } from '../../platform/http/validation';

/** The zone's usual spelling, or a refusal beside the `timeZone` field. */
export function knownTimeZone(typed: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: typed }).resolvedOptions().timeZone;
  } catch {
    throw invalidField('timeZone');
  }
}
