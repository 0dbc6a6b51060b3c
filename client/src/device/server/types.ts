export interface Server {
  /** The district's server, with no slash at the end. */
  url(): string;
  /** Browsers cannot set headers on a socket, and send their cookie instead. */
  openSocket(path: string, headers: Record<string, string>): WebSocket;
}
