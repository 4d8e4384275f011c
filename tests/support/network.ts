/** A phone's connection, which a test can cut, or make lose an answer. */
export function createNetwork() {
  const realFetch = globalThis.nodeFetch;
  const listeners = new Set();
  let connection = new AbortController();
  let pathToLose;

  const network = {
    async fetch(url, init = {}) {
      const response = await realFetch(url, {
        ...init,
        signal: AbortSignal.any([connection.signal, ...(init.signal ? [init.signal] : [])]),
      });
      if (init.method !== 'POST' || !url.endsWith(pathToLose)) return response;
      pathToLose = undefined;
      network.disconnect();
      throw new TypeError('The answer was lost');
    },

    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    disconnect() {
      connection.abort();
      listeners.forEach((listener) => listener());
    },

    reconnect() {
      connection = new AbortController();
      listeners.forEach((listener) => listener());
    },

    /** The next POST to this path reaches the server, and then the connection drops. */
    dropAfterPosting: (path) => (pathToLose = path),
  };
  return network;
}
