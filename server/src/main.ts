import { once } from 'node:events';
import type { Logger } from 'pino';
import { keepBackingUp } from './backups/keepBackingUp';
import { openBooks } from './backups/openBooks';
import { createServer } from './createServer';
import { databaseIn, filesIn, lockFolder } from './dataDir';
import { exportInOwnProcess } from './features/companyExport/exportInOwnProcess';
import type { EInvoicingParts } from './features/eInvoicing/parts';
import { keepTendingEInvoicing } from './features/eInvoicing/tendEInvoicing';
import { startReportThread } from './features/reports/thread/startReportThread';
import { openFileStore } from './fileStore';
import { finishRequests } from './http/finishRequests';
import { createLog } from './log';
import { createSmtpMailer } from './mailer';
import { runProgram } from './operatorError';
import { readSettings, type Settings } from './settings';

const WAIT_FOR_LAST_SERVER_MS = 5000;
// Longer than proxies keep an idle connection, so that none sends a request into one that is closing.
const KEEP_ALIVE_MS = 130_000;

runProgram('Mizan cannot start:', async () => {
  const settings = readSettings(process.env);
  const { DATA_DIR } = settings;
  // What the server writes is for its own user alone, even in a folder that others can read.
  process.umask(0o077);
  lockFolder(DATA_DIR, `Another server or a restore is using ${DATA_DIR}`, WAIT_FOR_LAST_SERVER_MS);

  const log = createLog();
  const { app, services } = createServer({
    db: await openBooks(settings, log),
    readOffThread: startReportThread(databaseIn(DATA_DIR)),
    exportOffThread: (ownerId) => exportInOwnProcess(DATA_DIR, ownerId),
    files: openFileStore(filesIn(DATA_DIR)),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    clock: () => new Date(),
    log,
    sessionSecret: settings.SESSION_SECRET,
    eInvoicing: await setUpEInvoicing(settings, log),
  });
  app.set('trust proxy', settings.TRUST_PROXY ?? false);

  const server = app.listen({ port: settings.PORT, host: settings.LISTEN_ON });
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  await once(server, 'listening');
  const stop = signalToStop();
  log.info({ address: server.address() }, 'listening');
  keepTendingEInvoicing(services);
  keepBackingUp(settings, log, stop);

  await once(stop, 'abort');
  log.info('stopping');
  await finishRequests(server, services.streams);
  services.db.$client.close();
  // This ends the e-invoice sender too. Its queue is in the database, for the next start.
  process.exit(0);
});

function signalToStop(): AbortSignal {
  const controller = new AbortController();
  // Not `once`: under npm, a Ctrl-C arrives twice.
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => controller.abort());
  return controller.signal;
}

async function setUpEInvoicing(
  settings: Settings,
  log: Logger,
): Promise<EInvoicingParts | undefined> {
  if (!settings.ZATCA_URL || !settings.ZATCA_KEY_SECRET) return undefined;
  // Loaded here, so that other servers never load the certificate libraries.
  const { createEInvoicingParts }: typeof import('./features/eInvoicing/createEInvoicingParts') =
    module.require('./features/eInvoicing/createEInvoicingParts');
  return createEInvoicingParts({ url: settings.ZATCA_URL, fetch, log }, settings.ZATCA_KEY_SECRET);
}
