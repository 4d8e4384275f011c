import type { Logger } from 'pino';
import type { Streams } from './changes/streams';
import type { Database } from './db/database';
import type { FileStore } from './fileStore';
import type { Mailer } from './mailer';

/** What the server needs from outside. `main.ts` hands in the real parts. */
export interface ServerParts {
  db: Database;
  files: FileStore;
  mailer: Mailer;
  clock: () => Date;
  log: Logger;
  sessionSecret: string;
}

export interface Services extends ServerParts {
  streams: Streams;
}
