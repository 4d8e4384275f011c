import { EventSource } from 'eventsource';
import type { Device } from '../device/Device';
import type { Workspace } from './workspace';

// The server sends a heartbeat every 20 seconds.
const SILENCE_MS = 50_000;

/** Syncs whenever there may be something new. Answers with a function that stops. */
export function listenToServer(device: Device, { token, sync, refresh }: Workspace): () => void {
  let source: EventSource | undefined;
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;
  // An EventSource remembers this too, but one that has gone silent is replaced.
  let lastEventId = '';

  function expectHeartbeat(): void {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(connect, SILENCE_MS);
  }

  function on(name: string, react: () => unknown): void {
    source?.addEventListener(name, (event) => {
      lastEventId = event.lastEventId || lastEventId;
      react();
    });
  }

  function connect(): void {
    source?.close();
    source = new EventSource(`${device.serverUrl}/stream`, {
      fetch: (url, init) =>
        device.fetch(String(url), {
          signal: init.signal,
          headers: {
            ...init.headers,
            ...(lastEventId && { 'Last-Event-ID': lastEventId }),
            Authorization: `Bearer ${token}`,
          },
        }),
    });
    // Records that changed while the stream was down are picked up when it opens.
    on('open', refresh);
    on('changed', refresh);
    on('notification', sync);
    // The sync is refused, which signs this phone out.
    on('signedOut', sync);
    on('heartbeat', expectHeartbeat);
    expectHeartbeat();
  }

  connect();
  return () => {
    clearTimeout(silenceTimer);
    source?.close();
  };
}
