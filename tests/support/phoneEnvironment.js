const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// jest-expo replaces the global fetch with a stub, so Node's own is kept to hand to the app.
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
};
