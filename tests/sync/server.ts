import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { pino } from 'pino';
import { createMemoryFileStore } from '../../dev/createMemoryFileStore';
import { createServer } from '../../server/src/createServer';
import { verifyCode } from '../../server/src/features/auth/signIn';
import { createCode } from '../../server/src/features/auth/signInCodes';

const parts = {
  files: createMemoryFileStore(),
  mailer: { send: async () => undefined },
  clock: () => new Date('2027-03-10T09:00:00.000Z'),
  log: pino({ level: 'error' }),
  sessionSecret: 'a secret that only tests sign with',
};

/** The real server over HTTP. A restart keeps nothing but what its database holds. */
export async function startRestartableServer(disk) {
  const boot = (bytes) =>
    createServer({ ...parts, db: drizzle({ client: new Sqlite(bytes), casing: 'snake_case' }) });
  let running = boot(disk);
  const sqlite = () => running.services.db.$client;

  const listener = http.createServer((request, response) => running.app(request, response));
  listener.keepAliveTimeout = 0;
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const agent = new http.Agent({ keepAlive: true });
  const address = { host: '127.0.0.1', port: listener.address().port, agent };

  const server = {
    now: parts.clock,
    db: () => running.services.db,
    rows: (sql, ...params) => sqlite().prepare(sql).all(params),
    signIn: ({ email }) =>
      verifyCode(running.services, { email, code: createCode(running.services, email) }),

    async answer({ path, method, headers, body }) {
      const sent = http.request({ ...address, path, method, headers }).end(body);
      const [response] = await once(sent, 'response');
      return { status: response.statusCode, body: await json(response) };
    },

    /** A write that is no part of the test, and must succeed. */
    async write(token, method, path, body) {
      const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
      const answer = await server.answer({ method, path, headers, body: JSON.stringify(body) });
      if (answer.status >= 300) throw new Error(JSON.stringify(answer));
      return answer.body;
    },

    restart() {
      const bytes = sqlite().serialize();
      sqlite().close();
      running = boot(bytes);
    },

    stop() {
      agent.destroy();
      listener.close();
      sqlite().close();
    },
  };
  return server;
}
