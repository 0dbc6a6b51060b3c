/** A failure of something that the server stands on. It is no bug, and the same request will work once it is over. */
export type OutageKind = 'unavailable' | 'storage_full';

export class Outage extends Error {
  readonly kind: OutageKind;

  constructor(kind: OutageKind, message: string, cause?: unknown) {
    super(message, { cause });
    this.kind = kind;
  }
}

/** The system's codes, and Postgres's disk_full. */
const FULL = /^(ENOSPC|EDQUOT|53100)$/;
/** The network's codes, and Postgres's for a broken connection, too many of them, and a stop or start under way. */
const AWAY = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|080..|53300|57P0.)$/;
/** pg gives these no code. */
const CONNECTION_LOST =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function outageOf(error: unknown): OutageKind | undefined {
  if (error instanceof Outage) return error.kind;
  if (!(error instanceof Error)) return undefined;
  const code = 'code' in error ? String(error.code) : '';
  if (FULL.test(code)) return 'storage_full';
  return AWAY.test(code) || CONNECTION_LOST.test(error.message) ? 'unavailable' : undefined;
}
