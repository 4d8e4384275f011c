import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { pino, type Logger } from 'pino';
import { ValidationError } from 'yup';
import { createServer } from './createServer';
import { openDatabase } from './db/database';
import type { EInvoicingParts } from './features/eInvoicing/parts';
import { keepTendingEInvoicing } from './features/eInvoicing/tendEInvoicing';
import { openFileStore } from './fileStore';
import { createSmtpMailer } from './mailer';
import { readSettings, type Settings } from './settings';

async function start(): Promise<void> {
  const settings = readSettings(process.env);
  mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const log = pino();
  const { app, services } = createServer({
    db: openDatabase(path.join(settings.DATA_DIR, 'mizan.sqlite')),
    files: openFileStore(path.join(settings.DATA_DIR, 'files')),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    clock: () => new Date(),
    log,
    sessionSecret: settings.SESSION_SECRET,
    eInvoicing: await setUpEInvoicing(settings, log),
  });
  keepTendingEInvoicing(services);
  const server = app.listen(settings.PORT, (error) => {
    if (error) throw error;
    log.info({ address: server.address() }, 'listening');
  });
}

async function setUpEInvoicing(
  settings: Settings,
  log: Logger,
): Promise<EInvoicingParts | undefined> {
  if (!settings.ZATCA_URL || !settings.ZATCA_KEY_SECRET) return undefined;
  // Imported here, so that other servers never load the certificate libraries.
  const { createEInvoicingParts } = await import('./features/eInvoicing/createEInvoicingParts');
  return createEInvoicingParts({ url: settings.ZATCA_URL, fetch, log }, settings.ZATCA_KEY_SECRET);
}

start().catch((error: unknown) => {
  if (!ValidationError.isError(error)) throw error;
  console.error(['Mizan cannot start:', ...error.errors].join('\n  '));
  process.exitCode = 1;
});
