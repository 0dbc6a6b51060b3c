type Stop = () => void;

export interface Connection {
  /** Tells whether the device has any network: once at first, then at each change. */
  watch(listener: (connected: boolean) => void): Stop;
  /** The app has come back to the front, perhaps after a sleep that killed its socket. */
  onForeground(listener: () => void): Stop;
}
