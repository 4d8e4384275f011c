import { profileAtom } from '../../app/src/data/atoms';
import { openPhone } from '../../app/src/data/phone';
import { resumeSession } from '../../app/src/data/session';
import { workspaceAtom } from '../../app/src/data/workspace';
import { createSqlDriver } from '../../dev/createSqlDriver';
import { createStandInDevice } from '../../dev/device/createStandInDevice';

const never = () => new Promise(() => undefined);

/** The app's data layer with no screens. Its requests wait in `inFlight` until they are moved on. */
export async function installApp(now) {
  const disk = createSqlDriver();
  const device = { ...createStandInDevice({ serverUrl: '' }), now };
  let life;

  const phone = {
    inFlight: [],
    app: undefined,
    workspace: () => phone.app.store.get(workspaceAtom),
    user: () => phone.app.store.get(profileAtom)?.user,
    rows: (sql) => disk.getAllAsync(sql, []),

    /** The app stops dead after this many more SQL statements, inside a transaction or not. */
    killAfter: (statements) => (life.statementsLeft = statements),

    async restart() {
      phone.killAfter(0);
      phone.workspace()?.close();
      // As SQLite does on opening. It objects when no transaction was open.
      await disk.execAsync('rollback').catch(() => undefined);
      await launch();
    },
  };

  function fetch(path, { method = 'GET', headers, body, signal }) {
    return new Promise((resolve, reject) => {
      const fail = () => reject(new TypeError('Network request failed'));
      if (signal.aborted) return fail();
      // Giving up on a request does not call it back: it may still reach the server.
      signal.addEventListener('abort', fail);
      const reply = ({ status, body }) =>
        resolve({ ok: status < 300, status, json: async () => body });
      phone.inFlight.push({
        path,
        method,
        headers,
        body,
        reply,
        fail,
        isAbandoned: () => signal.aborted,
      });
    });
  }

  async function launch() {
    const thisLife = (life = { statementsLeft: Infinity });
    const whileAlive =
      (call) =>
      (...args) =>
        thisLife.statementsLeft-- > 0 ? call(...args) : never();
    const driver = {
      execAsync: whileAlive(disk.execAsync),
      runAsync: whileAlive(disk.runAsync),
      getAllAsync: whileAlive(disk.getAllAsync),
    };
    phone.app = await openPhone({ ...device, fetch, openDatabase: async () => driver });
    await resumeSession(phone.app);
  }

  await launch();
  return phone;
}

/** Lets every phone run until it waits for the network or the clock. */
export const settle = () => new Promise(setImmediate);
