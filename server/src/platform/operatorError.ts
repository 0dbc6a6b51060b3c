/** Something that the person running the server can mend. Its message is one plain sentence, shown with no stack. */
export class OperatorError extends Error {}

/** An error's message, to go inside a sentence. */
export function reasonOf(error: unknown): string {
  const { message, code, cause } = Object(error) as Partial<NodeJS.ErrnoException>;
  // "fetch failed" says nothing by itself.
  if (message === 'fetch failed' && cause) return reasonOf(cause);
  return (message || code || String(error)).replace(/\s+/g, ' ').replace(/[.\s]+$/, '');
}
