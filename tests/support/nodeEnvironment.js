const { TestEnvironment } = require('jest-environment-node');
const nodeGlobals = require('./nodeGlobals');

module.exports = class NodeEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    Object.assign(this.global, nodeGlobals);
  }
};
