import { EventSource } from 'eventsource';
import type { Device } from '../device/Device';

// The server sends a heartbeat every 20 seconds.
const SILENCE_MS = 50_000;

/** Calls `onNews` whenever there may be something new. Answers with a function that stops. */
export function listenToServer(device: Device, token: string, onNews: () => void): () => void {
  let source: EventSource | undefined;
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;

  function expectHeartbeat(): void {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(connect, SILENCE_MS);
  }

  function connect(): void {
    source?.close();
    source = new EventSource(`${device.serverUrl}/stream`, {
      fetch: (url, init) =>
        device.fetch(String(url), {
          signal: init.signal,
          headers: { ...init.headers, Authorization: `Bearer ${token}` },
        }),
    });
    // Whatever was missed while the stream was down is picked up when it opens.
    source.addEventListener('open', onNews);
    source.addEventListener('changed', onNews);
    source.addEventListener('heartbeat', expectHeartbeat);
    expectHeartbeat();
  }

  connect();
  return () => {
    clearTimeout(silenceTimer);
    source?.close();
  };
}
