/** Keeps the web app on the device. A phone app is there already, and its store updates it. */
export interface OfflineApp {
  /** Calls back when a newer release than the running one is ready. Answers a function that stops listening. */
  install(onNewRelease: () => void): () => void;
  checkForRelease(): void;
  /** Starts the newest release. */
  restart(): void;
}
