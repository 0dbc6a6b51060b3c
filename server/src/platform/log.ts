import { type Logger, pino } from 'pino';

const LONGEST_REASON = 200;

/**
 * An error's message without what it may repeat of its input. Databases and parsers quote that input, which can be a
 * message or a child's name, and mail servers and HTTP clients name addresses, which can hold tokens.
 */
export function withoutInput(message: unknown): string {
  return String(message)
    .replace(/["'“«`{\n][\s\S]*/, '…')
    .replace(/\S+@\S+/g, '<address>')
    .replace(/(\w+:\/\/[^\s/]+)?\/\S+/g, '$1/…')
    .replace(/[\w-]{32,}/g, '<token>')
    .slice(0, LONGEST_REASON);
}

/** Only these parts, since libraries hang whole rows, requests and replies on their errors. */
function describeError(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, message, stack = '', cause } = error;
  const { code, table, constraint } = error as { code?: unknown; table?: unknown; constraint?: unknown };
  // A stack starts with the message, which may span lines that look like frames.
  const frames = stack.includes(message) ? stack.slice(stack.indexOf(message) + message.length) : '';
  return {
    type: name,
    message: withoutInput(message),
    code,
    table,
    constraint,
    stack: frames.match(/^ +at .*/gm)?.map((frame) => frame.trim()),
    cause: cause && depth < 3 ? describeError(cause, depth + 1) : undefined,
  };
}

/** A log that holds no tokens, codes, message text or names, whoever writes to it: this code, Fastify or a plugin. */
export function createLog(level: string): Logger {
  return pino({
    level,
    serializers: {
      err: (error) => describeError(error),
      reason: withoutInput,
      msg: withoutInput,
      req: ({ method }) => ({ method }),
    },
  });
}
