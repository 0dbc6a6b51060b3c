// Stands for the native half of react-native-watch-connectivity, as its Objective-C reads. Its JavaScript half is real.

const emit = (name: string, body: object) => require('react-native').DeviceEventEmitter.emit(name, body);

let queued: Record<string, object> = {};
let arrivals = 0;

export const pairedWatch = {
  /** Until then, the system refuses a context. */
  activated: true,
  context: undefined as { json: string } | undefined,
  /** What the watch would show now. */
  state: () => JSON.parse(pairedWatch.context?.json ?? 'null'),
  transferUserInfo(userInfo: object) {
    const id = String(++arrivals);
    queued[id] = userInfo;
    emit('WatchUserInfoReceived', { id, userInfo, timestamp: arrivals });
  },
};

export function installNativeWatch(): void {
  require('react-native').NativeModules.WatchConnectivity = {
    addListener() {},
    removeListeners() {},
    updateApplicationContext(context: { json: string }) {
      if (pairedWatch.activated) pairedWatch.context = context;
      else emit('WatchApplicationContextError', { context, error: { code: 7004, domain: 'WCErrorDomain' } });
    },
    async getQueuedUserInfo() {
      const all = queued;
      queued = {};
      return all;
    },
    dequeueUserInfo(ids: string[]) {
      for (const id of ids) delete queued[id];
    },
  };
}
