import type { Scanner } from '../../app/src/device/Scanner';

/** A camera that is always allowed, and sees whatever its viewfinder says. */
export function createFakeScanner(Viewfinder: Scanner['Viewfinder']): Scanner {
  return {
    askPermission: async () => undefined,
    isAllowed: async () => true,
    openSettings: async () => undefined,
    Viewfinder,
  };
}
