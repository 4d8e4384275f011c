import { signOut } from '../../app/src/data/session';
import { createRandom } from '../../dev/random';
import { checkBooks } from '../../server/src/books/checkBooks';
import { checkNumbers, checkRecords, checkReplica, checkShownStock, checkSums } from './checks';
import { playOneEvent, signIn } from './events';
import { carry, deliverStray } from './network';
import { installApp, settle } from './phone';
import { prepareCompany, startRestartableServer } from './server';

const EVENTS = 120;

// SYNC_SEEDS=1-2000 runs a range, and SYNC_SEEDS=37 replays one.
const [first, last = first] = (process.env.SYNC_SEEDS ?? '1-12').split('-').map(Number);
const seeds = Array.from({ length: last - first + 1 }, (_each, index) => first + index);

let company;
afterEach(() => jest.useRealTimers());

test.each(seeds)('three phones on a bad network lose and repeat nothing, seed %i', async (seed) => {
  company ??= await prepareCompany();
  // Timeouts and retries fire only when an event moves the clock, so a seed replays exactly.
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });
  const world = await createWorld(seed);

  const problems = await play(world);

  expect(problems.length > 0 ? [...problems, ...world.story] : []).toEqual([]);
});

async function createWorld(seed) {
  const server = await startRestartableServer(company);
  const world = {
    company,
    server,
    random: createRandom(seed),
    phones: [],
    tally: new Map(),
    saves: 0,
    /** Workspaces whose user is waiting for a save. */
    busy: new Set(),
    /** Requests that are still on their way, with no phone waiting for them. */
    strays: [],
    /** By cursor, the sales that a replica holds. */
    salesAtCursor: new Map(),
    story: [],
  };
  for (const user of [company.owner, ...company.employees])
    world.phones.push(await setUpPhone(world, user));
  return world;
}

async function play(world) {
  for (let count = 0; count < EVENTS; count++) {
    const phone = world.random.pick(world.phones);
    await playOneEvent(world, phone);
    await settle();
    const problems = await checkShownStock(world, phone);
    if (problems.length > 0) return problems;
  }

  world.story.push('the network mends');
  for (const phone of world.phones) await syncFully(world, phone);
  const problems = [];
  for (const phone of world.phones.filter((each) => each.user())) {
    await syncFully(world, phone);
    problems.push(...(await checkReplica(phone, await setUpPhone(world, phone.user()))));
  }

  for (const phone of world.phones) await sendLeftQueues(world, phone);
  for (const stray of world.strays) await deliverStray(world, stray);
  return [
    ...problems,
    ...(await checkRecords(world)),
    ...checkSums(world),
    ...checkNumbers(world),
    ...checkBooks(world.server.db()),
  ];
}

async function setUpPhone(world, user) {
  const phone = await installApp(world.server.now);
  await signIn(world, phone, user);
  await carryAll(world, phone);
  return phone;
}

/** Whoever left records on a phone signs in on it again. */
async function sendLeftQueues(world, phone) {
  const left = await phone.rows(`select user_id from outbox where state <> 'refused'`);
  for (const user of [company.owner, ...company.employees]) {
    if (!left.some((entry) => entry.user_id === user.id)) continue;
    void signOut(phone.app);
    await settle();
    await signIn(world, phone, user);
    await carryAll(world, phone);
  }
}

async function syncFully(world, phone) {
  void phone.workspace()?.sync();
  await carryAll(world, phone);
}

async function carryAll(world, phone) {
  await settle();
  await carry(world, phone, { count: 200, risk: 0 });
}
