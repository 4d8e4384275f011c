import { randomUUID } from 'node:crypto';
import { setUpOnce } from '../support/cleanUp';
import { openRegisteredShop } from '../support/eInvoicing';
import { openShop } from '../support/shop';
import { furnishBranch, furnishCompany, VISITOR } from './records';
import { send } from './send';

/**
 * One server for a whole file, with a team in `ours`, one in `otherBranch` of the same company and
 * one in `otherCompany`. Tests write only inside `undoing`, so none sees what another did.
 */
export function setUpWorld() {
  const world = {
    undoing: (work) => undoing(world, work),
    attempt: (sender, request) => attempt(world, sender, request),
    addBranch: (company) => furnishBranch(company, world.authority),
  };

  setUpOnce(async () => {
    const shop = await openRegisteredShop();
    const { server, gateway, settle } = shop;
    Object.assign(world, { server, authority: { gateway, settle } });

    const company = await furnishCompany(shop);
    world.otherCompany = await world.addBranch(await furnishCompany(await openShop({ server })));
    world.otherBranch = await world.addBranch(company);
    world.ours = await world.addBranch(company);
    world.ours.newcomer = await server.signIn('newcomer@example.com');
    world.ours.anyone = server.anonymous;

    await server.anonymous.post('/auth/request-code', { email: VISITOR });
    Object.assign(world.ours.ids, { signInCode: server.codeFor(VISITOR), unusedId: randomUUID() });
  });
  return world;
}

async function undoing({ server, authority }, work) {
  const sqlite = server.db.$client;
  const countWrites = sqlite.prepare('select total_changes()').pluck();
  const writesBefore = countWrites.get();
  const hasWritten = () => countWrites.get() > writesBefore;

  sqlite.exec('savepoint test');
  try {
    return await work(hasWritten);
  } finally {
    if (hasWritten()) await authority.settle();
    sqlite.exec('rollback to test; release test');
  }
}

/** Sends a request and undoes it. `traces` names the tables that it changed although refused. */
async function attempt(world, sender, request) {
  const sqlite = world.server.db.$client;
  const { answer, tables } = await undoing(world, async (hasWritten) => {
    const answer = await send(world.server, sender, request);
    // Most refusals come before any write, and need no comparing.
    return { answer, tables: !answer.ok && hasWritten() && readTables(sqlite) };
  });
  if (!tables) return { ...answer, traces: [] };

  const before = readTables(sqlite);
  const changed = Object.keys(tables).filter((name) => tables[name] !== before[name]);
  return { ...answer, traces: changed.filter((name) => !request.notes?.includes(name)) };
}

function readTables(sqlite) {
  const names = sqlite.prepare(`select name from sqlite_schema where type = 'table'`).pluck().all();
  const rowsOf = (name) => JSON.stringify(sqlite.prepare(`select * from "${name}"`).raw().all());
  return Object.fromEntries(names.map((name) => [name, rowsOf(name)]));
}
