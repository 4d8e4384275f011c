import { decodeJwt, SignJWT } from 'jose';
import { openStream } from '../support/stream';
import { issueHrAction } from '../support/teamwork';
import { cases, casesWhere, namesIn, requestOf } from './cases';
import { companyWideNames, COST } from './records';
import { send } from './send';
import { setUpWorld } from './world';

const world = setUpWorld();

const EXPORT = 'GET /company/export';

const roles = ['newcomer', 'staff', 'manager', 'owner'];
const isForMembers = ({ role }) => roles.indexOf(role) > 0;
const isOpenTo = (role, routeCase) =>
  isForMembers(routeCase) && roles.indexOf(routeCase.role) <= roles.indexOf(role);
const ourRequest = (routeCase) => requestOf(routeCase, world.ours.ids);

test('every route has a case', () => {
  const routesOf = ({ stack = [] }) =>
    stack.flatMap(({ route, handle }) =>
      route
        ? Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`)
        : routesOf(handle),
    );

  expect(cases.map(({ route }) => route).sort()).toEqual(routesOf(world.server.app.router).sort());
});

describe('the lowest role that may call a route is answered', () => {
  test.each(casesWhere(() => true))('%s', (_route, routeCase) =>
    world.undoing(async () => {
      await routeCase.prepare?.(world.ours);

      const answer = await world.attempt(world.ours[routeCase.role], ourRequest(routeCase));

      expect(answer.ok || answer.text).toBe(true);
    }),
  );
});

describe('with no token, or a forged one, a route refuses before it reads the body', () => {
  const secret = 'a secret that the server does not have';
  let forger;

  beforeAll(async () => {
    const claims = new SignJWT(decodeJwt(world.ours.owner.token)).setProtectedHeader({
      alg: 'HS256',
    });
    forger = { token: await claims.sign(Buffer.from(secret)), secret };
  });

  test.each(casesWhere(({ role }) => role !== 'anyone'))('%s', async (_route, routeCase) => {
    const request = ourRequest(routeCase);
    const unreadable = { ...request, body: Buffer.from('{"broken') };

    expect(await world.attempt(forger, request)).toMatchObject({ status: 401, traces: [] });
    expect(await world.attempt({}, unreadable)).toMatchObject({ status: 401, traces: [] });
  });
});

describe('every lower role is refused', () => {
  test.each(casesWhere(isForMembers))('%s', async (_route, routeCase) => {
    for (const role of roles.filter((each) => !isOpenTo(each, routeCase))) {
      const answer = await world.attempt(world.ours[role], ourRequest(routeCase));

      expect({ role, ...answer }).toMatchObject({ role, status: 403, traces: [] });
    }
  });
});

/** A row for each foreign id that a case names, and one for all of them at once. */
function swapsIn(matches, isForeign) {
  return cases.filter(matches).flatMap((routeCase) => {
    const names = namesIn(routeCase).filter(isForeign);
    const swaps = names.map((name) => [name]).concat(names.length > 1 ? [names] : []);
    return swaps.map((swap) => [routeCase.route, swap, routeCase]);
  });
}

/** A list that is filtered by a foreign id may come back empty instead. */
async function expectRefusal(status, sender, routeCase, names, otherTeam) {
  const foreignIds = Object.fromEntries(names.map((name) => [name, otherTeam.ids[name]]));
  const answer = await world.attempt(
    sender,
    requestOf(routeCase, { ...world.ours.ids, ...foreignIds }),
  );

  const isEmptyList = !routeCase.id && answer.text === '{"items":[],"nextCursor":null}';
  expect(answer).toMatchObject({ status: isEmptyList ? 200 : status, traces: [] });
}

describe("another company's id, in the path, query or body, is not found", () => {
  test.each(swapsIn(isForMembers, (name) => name !== 'unusedId'))(
    '%s with %j',
    (_route, names, routeCase) =>
      expectRefusal(404, world.ours.owner, routeCase, names, world.otherCompany),
  );
});

describe.each(['staff', 'manager'])("another branch's id is refused to %s", (role) => {
  const swaps = swapsIn(
    (each) => isOpenTo(role, each),
    (name) => !companyWideNames.includes(name),
  );
  // These two belong to a user and not to a branch.
  const statuses = { notification: 404, unusedPhoto: 422 };

  test.each(swaps)('%s with %j', (_route, names, routeCase) =>
    expectRefusal(
      statuses[names.join()] ?? 403,
      world.ours[role],
      routeCase,
      names,
      world.otherBranch,
    ),
  );
});

describe("one website's secret does not sign for another", () => {
  test.each(casesWhere(({ role }) => role === 'website'))('%s', (_route, routeCase) =>
    expectRefusal(401, world.ours.website, routeCase, ['connection'], world.otherCompany),
  );
});

/** What every GET answers that member, unfiltered, by route. */
async function readEverything(member, matches = () => true) {
  const texts = {};
  for (const routeCase of cases.filter((each) => each.method === 'GET' && matches(each))) {
    const request = ourRequest({ ...routeCase, filters: undefined });
    texts[routeCase.route] = (await world.attempt(member, request)).text;
  }
  return texts;
}

const routesShowing = (pattern, texts) =>
  Object.keys(texts).filter((route) => pattern.test(texts[route]));
const anyOf = (ids) => new RegExp(ids.join('|'));

test("another company's work changes nothing that the owner reads or exports", () =>
  world.undoing(async () => {
    async function read() {
      const texts = await readEverything(world.ours.owner);
      // An export holds its own audit row, which is a new one each time.
      return {
        ...texts,
        [EXPORT]: texts[EXPORT].split('\n').filter((row) => !row.includes(EXPORT)),
      };
    }
    const before = await read();

    await world.addBranch(world.otherCompany);

    expect(await read()).toEqual(before);
  }));

test.each(['staff', 'manager'])(
  "another branch's work changes only company-wide answers to %s",
  (role) =>
    world.undoing(async () => {
      const read = () => readEverything(world.ours[role], (each) => !each.isCompanyWide);
      const before = await read();

      await world.addBranch(world.ours);

      expect(await read()).toEqual(before);
    }),
);

test.each(['staff', 'manager'])("no answer to %s names another branch's record", async (role) => {
  const { branch, employee, ...records } = world.otherBranch.ownIds;

  const texts = await readEverything(world.ours[role]);

  expect(routesShowing(anyOf(Object.values(records)), texts)).toEqual([]);
});

test("no answer to staff names a colleague's leave or warning", () =>
  world.undoing(async () => {
    const { branch, leave, warning } = world.ours.ids;
    const colleague = await world.ours.owner.hire('staff', {
      branchIds: [branch],
      isSupportAgent: true,
    });

    expect(routesShowing(anyOf([leave, warning]), await readEverything(colleague))).toEqual([]);
  }));

test('cost reaches staff only as the prices on bills, and profit and stock value never', async () => {
  const texts = await readEverything(world.ours.staff);
  for (const [route, routeCase] of casesWhere(
    (each) => each.method !== 'GET' && each.role === 'staff',
  ))
    texts[route] = (await world.attempt(world.ours.staff, ourRequest(routeCase))).text;

  expect(routesShowing(/"\w*(cost|profit|value)\w*":-?\d/i, texts)).toEqual([]);
  expect(routesShowing(new RegExp(`:-?${COST}\\b`), texts)).toEqual([
    'GET /bills/:id',
    'GET /supplier-returns/:id',
  ]);
});

test.each(['otherCompany', 'otherBranch'])(
  'an open stream carries no notification of %s',
  (other) =>
    world.undoing(async () => {
      const stream = await openStream(world.ours.staff);

      await issueHrAction(world[other].manager, world[other].staff);
      const ours = await issueHrAction(world.ours.manager, world.ours.staff);

      expect(await stream.next('notification')).toMatchObject({ refId: ours.id });
    }),
);

test('sign-in answers a member and a stranger alike, until the right code is given', () =>
  world.undoing(async () => {
    const { server } = world;
    const post = (path, body) => send(server, {}, { method: 'POST', path, body });
    async function tryToSignIn(email) {
      const answers = [await post('/auth/verify-code', { email, code: '000000' })];
      for (let round = 0; round < 3; round++) {
        answers.push(await post('/auth/request-code', { email }));
        const code = server.codeFor(email) === '000000' ? '000001' : '000000';
        for (let guess = 0; guess < 6; guess++)
          answers.push(await post('/auth/verify-code', { email, code }));
      }
      return answers;
    }

    expect(await tryToSignIn('stranger@example.com')).toEqual(
      await tryToSignIn(world.ours.owner.user.email),
    );
  }));
