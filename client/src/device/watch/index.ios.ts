import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';
import { connection } from '../connection';
import type { Watch } from './types';

/** WCErrorCodeSessionNotActivated */
const NOT_ACTIVATED = 7004;
const ACTIVATION_WAIT_MS = 1_000;
const ACTIVATION_TRIES = 30;

let latest: object | undefined;
let triesLeft = 0;
let retry: ReturnType<typeof setTimeout> | undefined;

function send(): void {
  // As JSON, since a property list cannot hold a null. The time makes it news, so the watch resends what it holds.
  if (latest) updateApplicationContext({ json: JSON.stringify({ ...latest, sentAt: Date.now() }) });
}

function unwrap({ json }: Record<string, unknown>): unknown {
  try {
    return JSON.parse(String(json));
  } catch {
    return undefined;
  }
}

// The module drops a state that it cannot send, and has no event for when its session becomes active.
watchEvents.addListener('application-context-error', (failure) => {
  const { error } = failure as { error?: { code?: number } };
  if (error?.code !== NOT_ACTIVATED || triesLeft-- <= 0) return;
  clearTimeout(retry);
  retry = setTimeout(send, ACTIVATION_WAIT_MS);
});
watchEvents.addListener('installed', send);
watchEvents.addListener('reachability', (reachable) => reachable && send());
connection.onForeground(send);

export const watch: Watch | undefined = {
  show(state) {
    latest = state;
    triesLeft = ACTIVATION_TRIES;
    send();
  },
  listen: (onMessage) =>
    watchEvents.addListener('user-info', (envelopes) => {
      for (const envelope of envelopes) onMessage(unwrap(envelope));
    }),
};
