const { createRequire } = require('node:module');
const { register } = require('tsx/cjs/api');

const requireFromRoot = createRequire(require.resolve('../../package.json'));

/** Reads TypeScript as `npm start` does. */
function nodeRequire(id) {
  const unregister = register();
  try {
    return requireFromRoot(id);
  } finally {
    unregister();
  }
}

/** What the test environments bring into Jest's sandbox from outside it. */
module.exports = {
  nodeRequire,
  // jest-expo replaces the global fetch with a stub, so Node's own is kept to hand to the app.
  nodeFetch: fetch,
  // The sandbox has a Date of its own, and its dates would fail the server's `instanceof Date`.
  Date,
};
