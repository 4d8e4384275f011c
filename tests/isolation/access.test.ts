import { decodeJwt, SignJWT } from 'jose';
import { cases, casesWhere, namesIn, requestOf } from './cases';
import { companyWideNames } from './records';
import { setUpWorld } from './world';

const world = setUpWorld();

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
