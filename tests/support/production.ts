import { execFile, spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { cleanUpAfterTest } from './cleanUp';
import { makeFolder } from './folders';
import { clientFor } from './server';
import { startSmtp } from './smtp';

const ROOT = path.join(__dirname, '../..');
export const START = 'exec node --optimize-for-size --require tsx/cjs server/src/main.ts';

/** The production server in a process of its own, on loopback, with a real folder and real SMTP. */
export async function startProduction({ command = START, ...settings } = {}) {
  const smtp = await startSmtp();
  const env = {
    PATH: process.env.PATH,
    npm_config_update_notifier: 'false',
    PORT: '0',
    LISTEN_ON: '127.0.0.1',
    DATA_DIR: makeFolder(),
    SESSION_SECRET: 'a-secret-that-only-tests-sign-with',
    SMTP_URL: smtp.url,
    MAIL_FROM: 'mizan@example.com',
    BACKUP_MINUTES: '0',
    ...settings,
  };

  const server = {
    env,
    smtp,
    url: '',
    process: undefined,
    withToken: (token) => clientFor(server.url, token),
    requestCode: (email) => clientFor(server.url).post('/auth/request-code', { email }),

    async signIn(email) {
      await server.requestCode(email);
      const code = smtp.codes.at(-1);
      const answer = await clientFor(server.url).post('/auth/verify-code', { email, code });
      return { ...server.withToken(answer.token), ...answer };
    },

    /** Each start has a new port, so clients are made again with `withToken`. */
    async start(startCommand = START) {
      server.process = launch(startCommand, env);
      const { address } = await server.process.logs('listening');
      server.url = `http://127.0.0.1:${address.port}`;
    },

    npmRun: (script, ...words) =>
      promisify(execFile)('npm', ['run', '--silent', script, '--', ...words], { cwd: ROOT, env }),
  };
  await server.start(command);
  return server;
}

export function launch(command, env) {
  // In a process group of its own, so that no child of it outlives the test.
  const child = spawn('sh', ['-c', command], { cwd: ROOT, env, detached: true });
  const lines = [];
  const printed = new EventEmitter();
  let hasEnded = false;
  const ended = once(child, 'close').then(([exitCode]) => {
    hasEnded = true;
    return exitCode;
  });
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      lines.push(line);
      printed.emit('line');
    });
  }
  cleanUpAfterTest(() => {
    if (!hasEnded) process.kill(-child.pid, 'SIGKILL');
    return ended;
  });

  return {
    /** Settles with the exit code. */
    ended,
    output: () => lines.join('\n'),

    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },

    /** Waits for the log entry with this message. */
    async logs(message) {
      const find = () => lines.find((line) => line.includes(`"msg":"${message}"`));
      while (!find()) {
        if (hasEnded) throw new Error(`The server ended:\n${lines.join('\n')}`);
        await Promise.race([once(printed, 'line'), ended]);
      }
      return JSON.parse(find());
    },
  };
}
