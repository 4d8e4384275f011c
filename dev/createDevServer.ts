import { mkdirSync } from 'node:fs';
import path from 'node:path';
import cors from 'cors';
import express, { type Express } from 'express';
import { pino } from 'pino';
import { createServer } from '../server/src/createServer';
import { openDatabase } from '../server/src/db/database';
import { companies } from '../server/src/db/schema/companies';
import type { EInvoicingParts } from '../server/src/features/eInvoicing/parts';
import { keepTendingEInvoicing } from '../server/src/features/eInvoicing/tendEInvoicing';
import { openFileStore } from '../server/src/fileStore';
import type { Mailer } from '../server/src/mailer';
import { createDemoCompany } from './demo/createDemoCompany';

/** The real server with stand-ins handed in. An empty `dataDir` gets the demo company. */
export function createDevServer(
  dataDir: string,
  mailer: Mailer,
  eInvoicing?: EInvoicingParts,
  clock = (): Date => new Date(),
): Express {
  mkdirSync(dataDir, { recursive: true });
  const { app, services } = createServer({
    db: openDatabase(path.join(dataDir, 'mizan.sqlite')),
    files: openFileStore(path.join(dataDir, 'files')),
    mailer,
    clock,
    log: pino({ level: 'warn' }),
    sessionSecret: 'a secret that guards only demo data',
    eInvoicing,
  });
  if (!services.db.select().from(companies).get()) createDemoCompany(services);
  keepTendingEInvoicing(services);

  // Unlike a phone, the browser preview needs the server's leave to call it.
  return express().use(cors({ origin: /^http:\/\/localhost:\d+$/ }), app);
}
