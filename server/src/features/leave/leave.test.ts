import { openShop } from '@mizan/tests/shop';
import {
  decideLeave,
  hireInAnotherBranch,
  listedIds,
  openTeam,
  requestLeave,
  toldOf,
} from '@mizan/tests/teamwork';

const withdraw = (member, request) => member.post(`/leave-requests/${request.id}/withdrawal`);

test("a request tells the branch's managers and the owner", async () => {
  const { owner, manager, cashier } = await openTeam();

  const request = await requestLeave(cashier);

  expect(await manager.notifications()).toMatchObject([
    { refType: 'leaveRequest', refId: request.id },
  ]);
  expect(await toldOf(owner, request)).toEqual(['leaveRequested']);
});

test("a request tells neither a colleague nor another branch's manager", async () => {
  const { owner, cashier, storekeeper } = await openTeam();
  const otherManager = await hireInAnotherBranch(owner, 'manager');

  const request = await requestLeave(cashier);

  expect(await toldOf(storekeeper, request)).toEqual([]);
  expect(await toldOf(otherManager, request)).toEqual([]);
});

test("a manager's request tells neither them nor a fellow manager", async () => {
  const { owner, manager } = await openTeam();
  const fellow = await owner.hire('manager');

  const request = await requestLeave(manager);

  expect(await toldOf(manager, request)).toEqual([]);
  expect(await toldOf(fellow, request)).toEqual([]);
});

test.each([
  ['approved', 'leaveApproved'],
  ['rejected', 'leaveRejected'],
])('the requester is told that their leave was %s', async (status, type) => {
  const { manager, cashier } = await openTeam();
  const request = await requestLeave(cashier);

  await decideLeave(manager, request, status);

  expect(await toldOf(cashier, request)).toEqual([type]);
});

test("the owner is not told of a manager's decision", async () => {
  const { owner, manager, cashier } = await openTeam();
  const request = await requestLeave(cashier);

  await decideLeave(manager, request);

  expect(await toldOf(owner, request)).toEqual(['leaveRequested']);
});

test('the owner, whose leave nobody could decide, cannot request any', async () => {
  await expect(requestLeave(await openShop())).rejects.toMatchObject({ status: 403 });
});

test('becoming the owner withdraws only their own pending request', async () => {
  const { owner, manager, cashier } = await openTeam();
  await decideLeave(owner, await requestLeave(manager, { from: '2027-04-01', to: '2027-04-01' }));
  await requestLeave(cashier);
  const pending = await requestLeave(manager);

  await owner.post(`/users/${manager.user.id}/hand-over`);

  expect(await listedIds(manager, '/leave-requests', { status: 'withdrawn' })).toEqual([
    pending.id,
  ]);
});

test.each(['manager', 'cashier'])('the %s cannot decide their own leave', async (who) => {
  const member = (await openTeam())[who];
  const request = await requestLeave(member);

  await expect(decideLeave(member, request)).rejects.toMatchObject({ code: 'ownLeave' });
});

test("a manager cannot decide for another branch's staff", async () => {
  const { owner, manager } = await openTeam();
  const request = await requestLeave(await hireInAnotherBranch(owner, 'staff'));

  await expect(decideLeave(manager, request)).rejects.toMatchObject({ status: 403 });
});

test('a manager cannot decide for a fellow manager', async () => {
  const { owner, manager } = await openTeam();
  const request = await requestLeave(await owner.hire('manager'));

  await expect(decideLeave(manager, request)).rejects.toMatchObject({ status: 403 });
});

test("another company's request is not found", async () => {
  const { owner, cashier } = await openTeam();
  const request = await requestLeave(cashier);
  const stranger = await openShop({ server: owner.server });

  await expect(decideLeave(stranger, request)).rejects.toMatchObject({ status: 404 });
});

test('a request is decided only once', async () => {
  const { owner, manager, cashier } = await openTeam();
  const request = await requestLeave(cashier);
  await decideLeave(manager, request, 'approved');

  await expect(decideLeave(owner, request, 'rejected')).rejects.toMatchObject({
    code: 'leaveNotPending',
  });
});

test("staff neither list nor open a colleague's request", async () => {
  const { cashier, storekeeper } = await openTeam();
  const request = await requestLeave(cashier);

  expect(await listedIds(storekeeper, '/leave-requests', { userId: cashier.user.id })).toEqual([]);
  await expect(storekeeper.get(`/leave-requests/${request.id}`)).rejects.toMatchObject({
    status: 403,
  });
});

test("a manager's queue holds only what they can decide", async () => {
  const { manager, cashier, storekeeper } = await openTeam();
  const waiting = await requestLeave(cashier);
  await requestLeave(manager);
  await decideLeave(manager, await requestLeave(storekeeper));

  expect(await listedIds(manager, '/leave-requests', { toDecide: 'true' })).toEqual([waiting.id]);
});

test('leave cannot end before it starts', async () => {
  const { cashier } = await openTeam();

  await expect(
    requestLeave(cashier, { from: '2027-03-14', to: '2027-03-13' }),
  ).rejects.toMatchObject({
    fields: { to: 'lastDayBeforeFirst' },
  });
});

test('leave cannot share even one day with a pending request', async () => {
  const { cashier } = await openTeam();
  await requestLeave(cashier, { from: '2027-03-14', to: '2027-03-16' });

  await expect(
    requestLeave(cashier, { from: '2027-03-16', to: '2027-03-16' }),
  ).rejects.toMatchObject({ code: 'leaveOverlaps' });
});

test('leave cannot overlap approved leave', async () => {
  const { manager, cashier } = await openTeam();
  await decideLeave(manager, await requestLeave(cashier));

  await expect(requestLeave(cashier)).rejects.toMatchObject({ code: 'leaveOverlaps' });
});

test('the days of a rejected request can be asked for again', async () => {
  const { manager, cashier } = await openTeam();
  await decideLeave(manager, await requestLeave(cashier), 'rejected');

  expect((await requestLeave(cashier)).status).toBe('pending');
});

test('the days of a withdrawn request can be asked for again', async () => {
  const { cashier } = await openTeam();
  await withdraw(cashier, await requestLeave(cashier));

  expect((await requestLeave(cashier)).status).toBe('pending');
});

test('only the requester withdraws a request', async () => {
  const { manager, cashier } = await openTeam();

  await expect(withdraw(manager, await requestLeave(cashier))).rejects.toMatchObject({
    status: 403,
  });
});
