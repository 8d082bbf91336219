const { TestEnvironment } = require('jest-environment-node');
const WebSocket = require('ws');

/** Keeps Node's own networking, which jest-expo's setup replaces with stubs. */
module.exports = class NetworkEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.nodeNetworking = {
      fetch,
      Request,
      Response,
      Headers,
      FormData,
      Blob,
      File,
      WebSocket,
      URL,
      URLSearchParams,
      AbortController,
      ReadableStream,
      TextEncoder,
    };
  }
};
