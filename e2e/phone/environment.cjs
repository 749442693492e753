const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

/** Expo's set-up swaps `fetch` for a native module that is not there, so Node's own is kept aside for the tests. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetwork = { fetch, AbortController };
  }
};
