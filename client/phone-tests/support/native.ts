// What the replaced native modules hold, for tests to arrange and to look at.

export const phone = {
  /** What the owner will choose in the gallery. */
  gallery: [] as { uri: string; fileName: string }[],
  /** Android's date and time dialogs, each waiting for its answer. */
  dialogs: [],
  /** The notification whose tap started the app. The system keeps it until the app clears it. */
  lastTap: null as object | null,
  tapListeners: new Set<(response: object) => void>(),
};
