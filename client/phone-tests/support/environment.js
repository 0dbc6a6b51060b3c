const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { WebSocket } = require('ws');

/** Hands Node's real network to phone.ts, since the presets replace it with stubs. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.realNetwork = { fetch, Headers, Request, Response, FormData, Blob, AbortController, WebSocket };
  }
};
