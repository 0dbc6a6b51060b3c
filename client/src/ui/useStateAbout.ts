import { useState } from 'react';

/** State that starts afresh when its subject changes. A `key` would also throw away the views, at far more cost. */
export function useStateAbout<T>(subject: string | undefined, initial: T): [T, (next: T) => void] {
  const [held, setHeld] = useState<{ subject: typeof subject; value: T }>();
  if (held && held.subject !== subject) setHeld(undefined);
  return [held && held.subject === subject ? held.value : initial, (value) => setHeld({ subject, value })];
}
