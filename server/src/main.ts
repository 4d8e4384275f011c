import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { pino } from 'pino';
import { ValidationError } from 'yup';
import { createServer } from './createServer';
import { openDatabase } from './db/database';
import { openFileStore } from './fileStore';
import { createSmtpMailer } from './mailer';
import { readSettings, type Settings } from './settings';

function start(settings: Settings): void {
  mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const log = pino();
  const { app } = createServer({
    db: openDatabase(path.join(settings.DATA_DIR, 'mizan.sqlite')),
    files: openFileStore(path.join(settings.DATA_DIR, 'files')),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    clock: () => new Date(),
    log,
    sessionSecret: settings.SESSION_SECRET,
  });
  const server = app.listen(settings.PORT, (error) => {
    if (error) throw error;
    log.info({ address: server.address() }, 'listening');
  });
}

try {
  start(readSettings(process.env));
} catch (error) {
  if (!ValidationError.isError(error)) throw error;
  console.error(['Mizan cannot start:', ...error.errors].join('\n  '));
  process.exitCode = 1;
}
