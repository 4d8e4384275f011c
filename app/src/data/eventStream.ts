import { createParser, type EventSourceMessage } from 'eventsource-parser';
import type { Device } from '../device/Device';
import type { Workspace } from './workspace';

// The server sends a heartbeat every 20 seconds.
const SILENCE_MS = 50_000;
const RECONNECT_MS = 3000;

/**
 * Syncs whenever there may be something new. Answers with a function that stops.
 * It reads the stream itself, since an EventSource needs MessageEvent, which React Native lacks.
 */
export function listenToServer(device: Device, { token, sync, refresh }: Workspace): () => void {
  let connection = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastEventId = '';

  function reconnectIn(delay: number): void {
    clearTimeout(timer);
    timer = setTimeout(connect, delay);
  }

  function onEvent({ event, id }: EventSourceMessage): void {
    lastEventId = id ?? lastEventId;
    reconnectIn(SILENCE_MS);
    if (event === 'changed') void refresh();
    // After `signedOut` the sync is refused, which signs this phone out.
    if (event === 'notification' || event === 'signedOut') void sync();
  }

  /** Answers with how long to wait before connecting again. */
  async function listen(signal: AbortSignal): Promise<number> {
    const { ok, body } = await device.fetch(`${device.serverUrl}/stream`, {
      signal,
      headers: {
        Accept: 'text/event-stream',
        Authorization: `Bearer ${token}`,
        ...(lastEventId && { 'Last-Event-ID': lastEventId }),
      },
    });
    if (!ok || !body) return SILENCE_MS;
    // Records may have changed while the stream was down.
    void refresh();

    const reader = body.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({ onEvent });
    for (;;) {
      const { done, value } = await reader.read();
      if (done || signal.aborted) return RECONNECT_MS;
      parser.feed(decoder.decode(value, { stream: true }));
    }
  }

  async function connect(): Promise<void> {
    connection.abort();
    connection = new AbortController();
    const { signal } = connection;
    reconnectIn(SILENCE_MS);
    const delay = await listen(signal).catch(() => RECONNECT_MS);
    if (!signal.aborted) reconnectIn(delay);
  }

  void connect();
  return () => {
    clearTimeout(timer);
    connection.abort();
  };
}
