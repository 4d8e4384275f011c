/** Tells the app, as the system would, that it is `active`, `inactive` or in the `background`. */
export function createAppState() {
  const listeners = new Set();
  return {
    set: (state) => [...listeners].forEach((listener) => listener(state)),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
