import { openShop } from '@mizan/tests/shop';
import {
  assignTask,
  assignTicket,
  commentOnTask,
  commentOnTicket,
  listedIds,
  openTeam,
  openTicket,
  toldOf,
} from '@mizan/tests/teamwork';

test("a comment tells the task's assignee and its creator", async () => {
  const { owner, manager, cashier } = await openTeam();
  const task = await assignTask(manager, cashier);

  await commentOnTask(owner, task);

  expect(await toldOf(cashier, task)).toEqual(['taskAssigned', 'commentAdded']);
  expect(await toldOf(manager, task)).toEqual(['commentAdded']);
});

test('the author is not told of their comment, even one that mentions them', async () => {
  const { manager, cashier } = await openTeam();
  const task = await assignTask(manager, cashier);

  await commentOnTask(manager, task, [manager]);

  expect(await toldOf(manager, task)).toEqual([]);
});

test('the creator is not told of their own comment', async () => {
  const { manager, cashier } = await openTeam();
  const task = await assignTask(manager, cashier);

  await commentOnTask(manager, task);

  expect(await toldOf(manager, task)).toEqual([]);
});

test('a mentioned user is told', async () => {
  const { manager, cashier, storekeeper } = await openTeam();
  const task = await assignTask(manager, cashier);

  await commentOnTask(manager, task, [storekeeper]);

  expect(await toldOf(storekeeper, task)).toEqual(['userMentioned']);
});

test('an assignee who is mentioned twice in one comment is told once', async () => {
  const { manager, cashier } = await openTeam();
  const task = await assignTask(manager, cashier);

  await commentOnTask(manager, task, [cashier, cashier]);

  expect(await toldOf(cashier, task)).toEqual(['taskAssigned', 'userMentioned']);
});

test('a name in the text alone tells nobody', async () => {
  const { manager, cashier, storekeeper } = await openTeam();
  const task = await assignTask(manager, cashier);

  await manager.post(`/tasks/${task.id}/comments`, { body: '@أمين المستودع راجع', mentions: [] });

  expect(await toldOf(storekeeper, task)).toEqual([]);
});

test('a mention lets that user read the task and all its comments, oldest first', async () => {
  const { manager, cashier, storekeeper } = await openTeam();
  const task = await assignTask(manager, cashier);
  const first = await commentOnTask(cashier, task);

  const second = await commentOnTask(manager, task, [storekeeper]);

  expect(await listedIds(storekeeper, '/tasks')).toEqual([task.id]);
  expect(await listedIds(storekeeper, `/tasks/${task.id}/comments`)).toEqual([first.id, second.id]);
});

test('a mention does not let that user change the task', async () => {
  const { manager, cashier, storekeeper } = await openTeam();
  const task = await assignTask(manager, cashier);
  await commentOnTask(manager, task, [storekeeper]);

  await expect(storekeeper.patch(`/tasks/${task.id}`, { status: 'done' })).rejects.toMatchObject({
    status: 403,
  });
});

test('whoever cannot read a task neither reads nor writes its comments', async () => {
  const { manager, cashier, storekeeper } = await openTeam();
  const task = await assignTask(manager, cashier);

  await expect(storekeeper.get(`/tasks/${task.id}/comments`)).rejects.toMatchObject({
    status: 403,
  });
  await expect(commentOnTask(storekeeper, task, [storekeeper])).rejects.toMatchObject({
    status: 403,
  });
});

test("another company's user cannot be mentioned", async () => {
  const owner = await openShop();
  const task = await assignTask(owner, owner);
  const stranger = await openShop({ server: owner.server });

  await expect(commentOnTask(owner, task, [stranger])).rejects.toMatchObject({ status: 404 });
});

test("a comment tells the ticket's assignee and its author", async () => {
  const { owner, cashier, storekeeper } = await openTeam();
  const ticket = await openTicket(cashier);
  await assignTicket(owner, ticket, storekeeper);

  await commentOnTicket(owner, ticket);

  expect(await toldOf(storekeeper, ticket)).toEqual(['ticketAssigned', 'commentAdded']);
  expect(await cashier.notifications()).toMatchObject([
    { type: 'commentAdded', refType: 'ticket' },
  ]);
});

test('a mention lets that user read the ticket', async () => {
  const { cashier, storekeeper } = await openTeam();
  const ticket = await openTicket(cashier);

  await commentOnTicket(cashier, ticket, [storekeeper]);

  expect(await storekeeper.get(`/tickets/${ticket.id}`)).toEqual(ticket);
});
