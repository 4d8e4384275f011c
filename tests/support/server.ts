import { once } from 'node:events';
import { createMemoryFileStore } from '../../dev/createMemoryFileStore';
import { cleanUpAfterTest } from './cleanUp';
import { requireUnsandboxed } from './unsandboxed';

const { pino } = requireUnsandboxed('pino');
const supertest = requireUnsandboxed('supertest');
const { checkBooks } = requireUnsandboxed('./server/src/books/checkBooks');
const { createServer } = requireUnsandboxed('./server/src/createServer');
const { openDatabase } = requireUnsandboxed('./server/src/db/database');

/** Noon in Riyadh. The clock stands still until a test moves it. */
const START = '2027-03-10T09:00:00.000Z';

// Copying a migrated database is much quicker than migrating one for each test.
const emptyBooks = openDatabase(':memory:').$client.serialize();

/** The real server on a fresh database. Its books are checked when the test ends. */
export async function startServer({ checksBooks = true, ...parts } = {}) {
  let now = new Date(START);
  const mails = [];
  const { app, services } = createServer({
    db: openDatabase(emptyBooks),
    files: createMemoryFileStore(),
    mailer: { send: async (mail) => void mails.push(mail) },
    clock: () => now,
    log: pino({ level: 'error' }),
    sessionSecret: 'a secret that only tests sign with',
    ...parts,
  });
  const listener = app.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  cleanUpAfterTest(async () => {
    services.streams.closeWhere(() => true);
    listener.closeAllConnections();
    await new Promise((resolve) => listener.close(resolve));
    // V8 cannot see its memory, so it must be closed, once the requests cut off above have ended.
    setTimeout(() => services.db.$client.close(), 1000).unref();
    if (checksBooks) expect(checkBooks(services.db)).toEqual([]);
  });

  const url = `http://127.0.0.1:${listener.address().port}`;
  const server = {
    url,
    app,
    services,
    db: services.db,
    mails,
    anonymous: clientFor(url),
    now: () => now,
    setTime: (instant) => (now = new Date(instant)),
    codeFor: (email) =>
      /\d{6}/.exec(mails.findLast((mail) => mail.to === email.toLowerCase()).text)[0],
    withToken: (token) => clientFor(url, token),

    /** Answers with a function that takes the books back to this moment, as a restore does. */
    backUp() {
      const backup = services.db.$client.serialize();
      return () => {
        server.db = services.db = openDatabase(backup);
        server.db.$client.exec(`update companies set replica_epoch = 'restored'`);
      };
    },

    async signIn(email) {
      await server.anonymous.post('/auth/request-code', { email });
      const answer = await server.anonymous.post('/auth/verify-code', {
        email,
        code: server.codeFor(email),
      });
      return { ...clientFor(url, answer.token), ...answer };
    },
  };
  return server;
}

/** Each verb answers with the body, or rejects with the refusal's `status`, `code` and `fields`. */
export function clientFor(url, token?) {
  const request = (method, path) =>
    supertest(url)
      [method](path)
      .set(token ? { Authorization: `Bearer ${token}` } : {});

  async function bodyOf(sent) {
    const { ok, status, body } = await sent;
    if (ok) return body;
    throw Object.assign(new Error(), {
      status,
      ...body.error,
      message: JSON.stringify(body.error),
    });
  }

  return {
    token,
    request,
    get: (path, query = {}) => bodyOf(request('get', path).query(query)),
    post: (path, body = {}, headers = {}) => bodyOf(request('post', path).set(headers).send(body)),
    patch: (path, body) => bodyOf(request('patch', path).send(body)),
    delete: (path) => bodyOf(request('delete', path)),
  };
}
