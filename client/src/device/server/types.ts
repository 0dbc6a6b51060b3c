export interface Server {
  /** The district's server, with no slash at the end. Empty in an app that has yet to learn one. */
  url(): string;
  /** Reads the choice that was saved on this device. */
  restore(): Promise<void>;
  /** Absent in a browser, whose server is the page's own. Screens use `switchServer`, which signs out first. */
  choose?(url: string): Promise<void>;
  /** Browsers cannot set headers on a socket, and send their cookie instead. */
  openSocket(path: string, headers: Record<string, string>): WebSocket;
}
