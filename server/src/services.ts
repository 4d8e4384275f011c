import type { Logger } from 'pino';
import type { Streams } from './changes/streams';
import type { Database } from './db/database';
import type { EInvoicingParts } from './features/eInvoicing/parts';
import type { FileStore } from './fileStore';
import type { LongRead, Outcome } from './http/longReads';
import type { Rates } from './http/rates';
import type { Mailer } from './mailer';

/** What the server needs from outside. `main.ts` hands in the real parts. */
export interface ServerParts {
  db: Database;
  files: FileStore;
  mailer: Mailer;
  clock: () => Date;
  log: Logger;
  sessionSecret: string;
  /** A database in memory has none, since no other thread can open it. */
  readOffThread?: (read: LongRead) => Promise<Outcome>;
  /** Nor can another process, so its export is then made in this one. */
  exportOffThread?: (ownerId: string) => AsyncIterable<Buffer>;
  /** Without these, no company can join Saudi e-invoicing. */
  eInvoicing?: EInvoicingParts;
}

export interface Services extends ServerParts {
  streams: Streams;
  rates: Rates;
}
