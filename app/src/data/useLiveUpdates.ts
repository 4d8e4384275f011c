import { useEffect } from 'react';
import { listenToServer } from './eventStream';
import { useDevice } from './phone';
import { useWorkspace } from './workspace';

const POLL_MS = 60_000;

/** Keeps the signed-in app fresh: by the event stream, by polling, and on coming back. */
export function useLiveUpdates(): void {
  const device = useDevice();
  const workspace = useWorkspace();

  useEffect(() => {
    const refresh = (): void => void workspace.refresh();
    const poll = setInterval(refresh, POLL_MS);
    const stopListening = listenToServer(device, workspace);
    const stopWatchingNetwork = device.onNetworkChange(refresh);
    const stopWatchingAppState = device.onAppStateChange((state) => {
      if (state === 'active') refresh();
    });
    void workspace.sync();

    return () => {
      clearInterval(poll);
      stopListening();
      stopWatchingNetwork();
      stopWatchingAppState();
    };
  }, [device, workspace]);
}
