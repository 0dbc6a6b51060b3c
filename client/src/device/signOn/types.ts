export interface SignOnBrowser {
  client: 'web' | 'app';
  /** Shows a provider's page. A phone comes back with the address that holds the answer; a browser leaves the app. */
  open(url: string): Promise<string | undefined>;
}
