const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const ws = require('ws');

/** Node throws an error event that nobody listens for. A phone only closes the socket. */
class WebSocket extends ws.WebSocket {
  constructor(...args) {
    super(...args);
    this.on('error', () => {});
  }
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
