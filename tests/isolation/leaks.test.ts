import { openStream } from '../support/stream';
import { issueHrAction } from '../support/teamwork';
import { cases, casesWhere, requestOf } from './cases';
import { COST } from './records';
import { send } from './send';
import { setUpWorld } from './world';

const world = setUpWorld();

const EXPORT = 'GET /company/export';

const ourRequest = (routeCase) => requestOf(routeCase, world.ours.ids);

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
  )) {
    texts[route] = (await world.attempt(world.ours.staff, ourRequest(routeCase))).text;
  }

  expect(routesShowing(/"\w*(cost|profit|value)\w*":-?\d/i, texts)).toEqual([]);
  expect(routesShowing(new RegExp(`:-?${COST}\\b`), texts)).toEqual([
    'GET /bills/:id',
    // The subtotal of a return of one unit is that unit's price on the bill.
    'GET /supplier-returns',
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
        for (let guess = 0; guess < 6; guess++) {
          answers.push(await post('/auth/verify-code', { email, code }));
        }
      }
      return answers;
    }

    expect(await tryToSignIn('stranger@example.com')).toEqual(
      await tryToSignIn(world.ours.owner.user.email),
    );
  }));
