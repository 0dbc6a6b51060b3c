import type { Alert } from '@classroom/contract/links';
import type { PushDevice } from '@classroom/contract/notifications';
import type { App } from '../app';

export const PUSH_TIMEOUT_MS = 10_000;
export const PUSH_LIFETIME_SECONDS = 86_400;

export interface Push {
  notificationId: string;
  userId: string;
  alert: Alert;
  notice: { kind: string; params: object; language: string };
  /** A device's, or for mail the reader's. Empty for the local sender. */
  address: string;
  keys?: PushDevice['keys'];
}

/** `gone` drops the device. `refused` drops this push alone, since sending it again would not help. */
export type Outcome = 'sent' | 'retry' | 'gone' | 'refused';

export interface PushSender {
  name: 'local' | 'mail' | PushDevice['kind'];
  /** Gets at most 100, and answers for each in order. A throw means that all are to be retried. */
  send(app: App, pushes: Push[]): Promise<Outcome[]>;
}

export function outcomeOfStatus(status: number): Outcome {
  if (status >= 200 && status < 300) return 'sent';
  return status === 429 || status >= 500 ? 'retry' : 'refused';
}
