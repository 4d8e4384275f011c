import { signOut } from '../../app/src/data/session';
import { createRandom } from '../../dev/random';
import { checkBooks } from '../../server/src/books/checkBooks';
import { checkNumbers, checkRecords, checkReplica, checkShownStock, checkSums } from './checks';
import { playOneEvent, removeObstacles, signIn } from './events';
import { carry, deliverStray } from './network';
import { installApp, settle } from './phone';
import { startRestartableServer } from './server';

const EVENTS = 120;

/**
 * Answers with what went wrong and the story of how, or with nothing. The caller fakes setTimeout,
 * so that timeouts and retries fire only through `advanceTime`, and a seed replays exactly.
 */
export async function simulate(company, seed, advanceTime) {
  const server = await startRestartableServer(company.disk);
  const world = {
    company,
    server,
    advanceTime,
    random: createRandom(seed),
    phones: [],
    tally: new Map(),
    saves: 0,
    /** Workspaces whose user is waiting for a save. */
    busy: new Set(),
    /** Requests that are still on their way, with no phone waiting for them. */
    strays: [],
    /** Writes that the server refused. A copy of each arrives at the very end. */
    refused: [],
    /** By cursor, the sales that a replica holds. */
    salesAtCursor: new Map(),
    story: [],
  };
  try {
    for (const user of [company.owner, ...company.employees]) {
      world.phones.push(await setUpPhone(world, user));
    }
    const problems = await play(world);
    return problems.length > 0 ? { problems, story: world.story } : undefined;
  } finally {
    for (const phone of world.phones) phone.workspace()?.close();
    server.stop();
  }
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
  await removeObstacles(world);
  world.server.restart();
  for (const stray of [...world.strays, ...world.refused]) await deliverStray(world, stray);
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
  for (const user of [world.company.owner, ...world.company.employees]) {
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
