const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const nodeGlobals = require('./nodeGlobals');

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    Object.assign(this.global, nodeGlobals);
  }
};
