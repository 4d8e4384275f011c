import {
  hireInAnotherBranch,
  issueHrAction,
  listedIds,
  openTeam,
  toldOf,
} from '@mizan/tests/teamwork';

test.each(['warning', 'promotion'])('a %s tells its subject and the owner', async (kind) => {
  const { owner, manager, cashier } = await openTeam();

  const { id } = await issueHrAction(manager, cashier, kind);

  expect(await cashier.notifications()).toMatchObject([{ refType: 'hrAction', refId: id }]);
  expect(await owner.notifications()).toMatchObject([{ refType: 'hrAction', refId: id }]);
});

test('the owner is told even of their own warning, once', async () => {
  const { owner, cashier } = await openTeam();

  expect(await toldOf(owner, await issueHrAction(owner, cashier))).toEqual(['warningIssued']);
});

test("a promotion of staff tells their branch's managers", async () => {
  const { owner, manager, cashier } = await openTeam();

  const promotion = await issueHrAction(owner, cashier, 'promotion');

  expect(await toldOf(manager, promotion)).toEqual(['promotionIssued']);
});

test('a manager is not told of a warning that they issued', async () => {
  const { manager, cashier } = await openTeam();

  expect(await toldOf(manager, await issueHrAction(manager, cashier))).toEqual([]);
});

test("a warning tells neither a colleague nor another branch's manager", async () => {
  const { owner, cashier, storekeeper } = await openTeam();
  const otherManager = await hireInAnotherBranch(owner, 'manager');

  const warning = await issueHrAction(owner, cashier);

  expect(await toldOf(storekeeper, warning)).toEqual([]);
  expect(await toldOf(otherManager, warning)).toEqual([]);
});

test("a manager's warning is kept from a fellow manager", async () => {
  const { owner, manager } = await openTeam();
  const fellow = await owner.hire('manager');

  const warning = await issueHrAction(owner, manager);

  expect(await toldOf(fellow, warning)).toEqual([]);
  expect(await listedIds(fellow, '/hr-actions')).toEqual([]);
});

test("staff list their own warnings, and cannot open a colleague's", async () => {
  const { manager, cashier, storekeeper } = await openTeam();
  const own = await issueHrAction(manager, cashier);
  const other = await issueHrAction(manager, storekeeper);

  expect(await listedIds(cashier, '/hr-actions')).toEqual([own.id]);
  await expect(cashier.get(`/hr-actions/${other.id}`)).rejects.toMatchObject({ status: 403 });
});

test('a manager who is made staff no longer sees the warnings that they issued', async () => {
  const { owner, manager, cashier } = await openTeam();
  await issueHrAction(manager, cashier);

  await owner.patch(`/users/${manager.user.id}`, { role: 'staff' });

  expect(await listedIds(manager, '/hr-actions')).toEqual([]);
});

test('staff cannot issue a warning', async () => {
  const { cashier, storekeeper } = await openTeam();

  await expect(issueHrAction(cashier, storekeeper)).rejects.toMatchObject({ code: 'notAllowed' });
});

test("a manager cannot warn another branch's staff", async () => {
  const { owner, manager } = await openTeam();
  const outsider = await hireInAnotherBranch(owner, 'staff');

  await expect(issueHrAction(manager, outsider)).rejects.toMatchObject({ code: 'notYourStaff' });
});

test('a manager cannot promote themselves', async () => {
  const { manager } = await openTeam();

  await expect(issueHrAction(manager, manager, 'promotion')).rejects.toMatchObject({ status: 403 });
});
