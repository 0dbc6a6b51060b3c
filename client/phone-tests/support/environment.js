const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const ws = require('ws');

/** Node throws an error event that nobody listens for. A phone only closes the socket. */
class WebSocket extends ws.WebSocket {
  constructor(...args) {
    super(...args);
    this.on('error', () => {});
  }
}

/** Compiling the app can block a worker for longer than the server keeps an idle connection, so none is kept. */
function fetch(url, options = {}) {
  const headers = new Headers(options.headers);
  headers.set('connection', 'close');
  return globalThis.fetch(url, { ...options, headers });
}

const startingZone = process.env.TZ;

/** Hands Node's real network to phone.ts, since the presets replace it with stubs. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.realNetwork = { fetch, Headers, Request, Response, FormData, Blob, AbortController, WebSocket };
    // A test's own `process.env` is a copy, which `Date` does not read.
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
  }

  async teardown() {
    if (startingZone === undefined) delete process.env.TZ;
    else process.env.TZ = startingZone;
    await super.teardown();
  }
};
