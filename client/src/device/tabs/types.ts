export type TabTopic = 'session' | 'outbox';

/** The app's other tabs in this browser. They share its storage, so a notice only says what to read again. */
export interface Tabs {
  tell(topic: TabTopic): void;
  listen(topic: TabTopic, listener: () => void): () => void;
}
