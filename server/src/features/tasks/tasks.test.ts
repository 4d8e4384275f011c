import { openShop } from '@mizan/tests/shop';
import {
  assignTask,
  deactivate,
  hireInAnotherBranch,
  listedIds,
  openTeam,
  toldOf,
} from '@mizan/tests/teamwork';

test('the assignee is told of a task', async () => {
  const { manager, cashier } = await openTeam();

  const task = await assignTask(manager, cashier);

  expect(await cashier.notifications()).toMatchObject([{ refType: 'task', refId: task.id }]);
});

test("the owner is not told of someone else's task", async () => {
  const { owner, manager, cashier } = await openTeam();

  expect(await toldOf(owner, await assignTask(manager, cashier))).toEqual([]);
});

test('nobody is told of a task that they gave themselves', async () => {
  const owner = await openShop();

  expect(await toldOf(owner, await assignTask(owner, owner))).toEqual([]);
});

test('a new assignee is told', async () => {
  const { manager, cashier, storekeeper } = await openTeam();
  const task = await assignTask(manager, cashier);

  await manager.patch(`/tasks/${task.id}`, { assigneeId: storekeeper.user.id });

  expect(await toldOf(storekeeper, task)).toEqual(['taskAssigned']);
});

test('an edit that keeps the assignee does not tell them again', async () => {
  const { manager, cashier } = await openTeam();
  const task = await assignTask(manager, cashier);

  await manager.patch(`/tasks/${task.id}`, { title: 'جرد', assigneeId: cashier.user.id });

  expect(await toldOf(cashier, task)).toEqual(['taskAssigned']);
});

test('staff neither list nor open a task that does not concern them', async () => {
  const { manager, cashier, storekeeper } = await openTeam();
  const task = await assignTask(manager, cashier);

  expect(await listedIds(storekeeper, '/tasks')).toEqual([]);
  await expect(storekeeper.get(`/tasks/${task.id}`)).rejects.toMatchObject({ status: 403 });
});

test('a manager lists the tasks of their own staff only', async () => {
  const { owner, manager, cashier } = await openTeam();
  const ours = await assignTask(owner, cashier);
  await assignTask(owner, await hireInAnotherBranch(owner, 'staff'));

  expect(await listedIds(manager, '/tasks')).toEqual([ours.id]);
});

test('a manager can hand a task to someone whose tasks they do not see', async () => {
  const { owner, manager, cashier } = await openTeam();
  const task = await assignTask(owner, cashier);

  const moved = await manager.patch(`/tasks/${task.id}`, { assigneeId: owner.user.id });

  expect(moved.assigneeId).toBe(owner.user.id);
});

test("another company's task is not found", async () => {
  const owner = await openShop();
  const task = await assignTask(owner, owner);
  const stranger = await openShop({ server: owner.server });

  await expect(stranger.get(`/tasks/${task.id}`)).rejects.toMatchObject({ status: 404 });
});

test("a task cannot go to another company's user", async () => {
  const owner = await openShop();
  const stranger = await openShop({ server: owner.server });

  await expect(assignTask(owner, stranger)).rejects.toMatchObject({ status: 404 });
});

test('a task cannot go to a deactivated user', async () => {
  const { owner, cashier } = await openTeam();
  await deactivate(owner, cashier);

  await expect(assignTask(owner, cashier)).rejects.toMatchObject({ code: 'colleagueInactive' });
});

test('the assignee finishes a task', async () => {
  const { manager, cashier } = await openTeam();
  const task = await assignTask(manager, cashier);

  await cashier.patch(`/tasks/${task.id}`, { status: 'done' });

  expect(await listedIds(manager, '/tasks', { status: 'done' })).toEqual([task.id]);
});

test('the assignee cannot move the due date', async () => {
  const { manager, cashier } = await openTeam();
  const task = await assignTask(manager, cashier, { dueAt: '2027-03-11' });

  await expect(cashier.patch(`/tasks/${task.id}`, { dueAt: null })).rejects.toMatchObject({
    status: 403,
  });
});

test('only unfinished tasks whose day has passed are overdue', async () => {
  const owner = await openShop();
  const late = await assignTask(owner, owner, { dueAt: '2027-03-09' });
  await assignTask(owner, owner, { dueAt: '2027-03-09', status: 'done' });
  await assignTask(owner, owner, { dueAt: '2027-03-10' });
  await assignTask(owner, owner);

  expect(await listedIds(owner, '/tasks', { status: 'overdue' })).toEqual([late.id]);
});

test("a task falls overdue at the company's midnight", async () => {
  const owner = await openShop();
  const task = await assignTask(owner, owner, { dueAt: '2027-03-10' });

  owner.server.setTime('2027-03-10T21:00:00Z');

  expect((await owner.get(`/tasks/${task.id}`)).isOverdue).toBe(true);
});

test('a search finds a task by its new title, whatever the hamza', async () => {
  const owner = await openShop();
  const task = await assignTask(owner, owner);
  await assignTask(owner, owner);

  await owner.patch(`/tasks/${task.id}`, { title: 'تحديث الأسعار' });

  expect(await listedIds(owner, '/tasks', { search: 'الاسعار' })).toEqual([task.id]);
});
