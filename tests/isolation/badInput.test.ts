import fc from 'fast-check';
import { checkBooks } from '../../server/src/books/checkBooks';
import { casesWhere, requestOf } from './cases';
import { applyChanges, changesTo, fieldsOf } from './mutations';
import { send } from './send';
import { setUpWorld } from './world';

// Deeper: BAD_INPUT_SEED=2 BAD_INPUT_RUNS=25 npx jest badInput --testTimeout 300000
const seed = Number(process.env.BAD_INPUT_SEED ?? 1);
const runsPerField = Number(process.env.BAD_INPUT_RUNS ?? 1);

const INEXACT_NUMBER = /":-?(\d{16}|[\d.]+e)/;

const world = setUpWorld();

function variantsOf(routeCase) {
  const request = requestOf(routeCase, world.ours.ids);
  const numRuns = runsPerField * fieldsOf(request).length;
  if (numRuns === 0) return [];
  return fc
    .sample(changesTo(request, Object.values(world.ours.ids)), { seed, numRuns })
    .map((changes) => ({ ...applyChanges(request, changes), changes }));
}

/** The owner gets past every check of role but one, and so reaches the most code. */
function senderOf({ role, route }) {
  if (route === 'POST /leave-requests') return world.ours.staff;
  return world.ours[['staff', 'manager'].includes(role) ? 'owner' : role];
}

const isFault = ({ status, text, traces = [] }) =>
  status >= 500 || traces.length > 0 || INEXACT_NUMBER.test(text);

describe('no changed request gives a 500, a partial write or an inexact number', () => {
  test.each(casesWhere(() => true))('%s', async (_route, routeCase) => {
    const faults = [];
    for (const request of variantsOf(routeCase)) {
      const answer = await world.attempt(senderOf(routeCase), request);
      if (isFault(answer)) faults.push(JSON.stringify([request.changes, answer]));
    }

    expect(faults).toEqual([]);
  });
});

test('whatever odd records are accepted, the books agree and every route still reads', () =>
  world.undoing(async () => {
    const isRecord = ({ method, role, path }) =>
      method === 'POST' &&
      ['staff', 'manager', 'website'].includes(role) &&
      !path.startsWith('/imports');
    const writes = casesWhere(isRecord).flatMap(([, routeCase]) => variantsOf(routeCase));
    const reads = casesWhere(({ method }) => method === 'GET').map(([, routeCase]) =>
      requestOf(routeCase, world.ours.ids),
    );

    const faults = [];
    for (const request of [...writes, ...reads]) {
      const answer = await send(world.server, senderOf(request), request);
      if (isFault(answer)) faults.push(JSON.stringify([request.route, request.changes, answer]));
    }

    expect(faults).toEqual([]);
    expect(checkBooks(world.server.db)).toEqual([]);
  }));
