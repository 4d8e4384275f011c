import type { Notification } from '@mizan/domain/api/notifications';

/** One phone's open event stream. */
export interface Stream {
  companyId: string;
  userId: string;
  sessionId: string;
  /** `id` is where a phone that drops after this event resumes. */
  send(event: string, data: object, id?: number): void;
  close(): void;
}

export interface Streams {
  add(stream: Stream): void;
  remove(stream: Stream): void;
  countOf(userId: string): number;
  /** Tells a company's phones that there is something to pull, without saying what. */
  announceChange(companyId: string): void;
  deliver(userId: string, notification: Notification, seq: number): void;
  /** Tells those phones why, so that they clear their data at once, and closes their streams. */
  signOutWhere(matches: (stream: Stream) => boolean): void;
  closeWhere(matches: (stream: Stream) => boolean): void;
}

// A burst of writes is announced once, since each announcement makes every phone pull.
const ANNOUNCE_DELAY_MS = 150;

export function createStreams(): Streams {
  const open = new Set<Stream>();
  const companiesToTell = new Set<string>();
  const where = (matches: (stream: Stream) => boolean): Stream[] => [...open].filter(matches);

  return {
    add: (stream) => open.add(stream),
    remove: (stream) => open.delete(stream),
    countOf: (userId) => where((stream) => stream.userId === userId).length,

    announceChange(companyId) {
      if (companiesToTell.has(companyId)) return;
      companiesToTell.add(companyId);
      setTimeout(() => {
        companiesToTell.delete(companyId);
        for (const stream of where((each) => each.companyId === companyId)) {
          stream.send('changed', {});
        }
      }, ANNOUNCE_DELAY_MS).unref();
    },

    deliver(userId, notification, seq) {
      for (const stream of where((each) => each.userId === userId)) {
        stream.send('notification', notification, seq);
      }
    },

    signOutWhere(matches) {
      for (const stream of where(matches)) {
        stream.send('signedOut', {});
        stream.close();
      }
    },

    closeWhere(matches) {
      for (const stream of where(matches)) stream.close();
    },
  };
}
