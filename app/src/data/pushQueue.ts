import type { Push, PushSender } from '../device/Notifications';

const RETRY_DELAYS_MS = [500, 1000, 2000];

export interface PushQueue {
  add(push: Push): void;
  settled(): Promise<unknown>;
}

/** Sends beside the sync, which never waits for it. One that keeps failing is still in the feed. */
export function createPushQueue(sender: PushSender, signal: AbortSignal): PushQueue {
  const sending = new Set<Promise<void>>();

  async function send(push: Push, [delay, ...laterDelays]: number[]): Promise<void> {
    if (signal.aborted) return;
    try {
      await sender.send(push);
    } catch {
      if (delay === undefined) return;
      await new Promise((resolve) => setTimeout(resolve, delay));
      await send(push, laterDelays);
    }
  }

  return {
    add(push) {
      const sent = send(push, RETRY_DELAYS_MS);
      sending.add(sent);
      void sent.then(() => sending.delete(sent));
    },
    settled: () => Promise.all(sending),
  };
}
