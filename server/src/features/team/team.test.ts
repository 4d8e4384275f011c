import { openShop } from '@mizan/tests/shop';
import {
  addEvent,
  assignTask,
  assignTicket,
  deactivate,
  openTeam,
  openTicket,
  requestLeave,
  setTicketStatus,
  toldOf,
} from '@mizan/tests/teamwork';

const openWorkOf = (reader, member) => reader.get(`/users/${member.user.id}/open-work`);
const reassign = (actor, from, to) =>
  actor.post(`/users/${from.user.id}/reassign-work`, { toUserId: to.user.id });

test('open work leaves out what is finished', async () => {
  const { owner, cashier } = await openTeam();
  const task = await assignTask(owner, cashier);
  await assignTask(owner, cashier, { status: 'done' });
  const ticket = await assignTicket(owner, await openTicket(owner), cashier);
  await setTicketStatus(owner, ticket, 'resolved');

  expect(await openWorkOf(owner, cashier)).toEqual({ tasks: [task], tickets: [] });
});

test("a deactivated user's tasks and tickets move to a colleague", async () => {
  const { owner, cashier, storekeeper } = await openTeam();
  const task = await assignTask(owner, cashier);
  const ticket = await assignTicket(owner, await openTicket(owner), cashier);
  await deactivate(owner, cashier);

  await reassign(owner, cashier, storekeeper);

  expect(await openWorkOf(owner, storekeeper)).toMatchObject({
    tasks: [{ id: task.id }],
    tickets: [{ id: ticket.id }],
  });
  expect(await toldOf(storekeeper, task)).toEqual(['taskAssigned']);
});

test('a manager neither reads nor reassigns open work', async () => {
  const { manager, cashier, storekeeper } = await openTeam();

  await expect(openWorkOf(manager, cashier)).rejects.toMatchObject({ status: 403 });
  await expect(reassign(manager, cashier, storekeeper)).rejects.toMatchObject({ status: 403 });
});

test('my open tasks start with the one due soonest', async () => {
  const owner = await openShop();
  for (const dueAt of [null, '2027-03-20', '2027-03-12']) await assignTask(owner, owner, { dueAt });

  const { myOpenTasks } = await owner.get('/team');

  expect(myOpenTasks.map((task) => task.dueAt)).toEqual(['2027-03-12', '2027-03-20', null]);
});

test("the overview of staff counts nothing of a colleague's", async () => {
  const { owner, cashier, storekeeper } = await openTeam();
  await assignTask(owner, cashier);
  await openTicket(cashier);
  await requestLeave(cashier);

  expect(await storekeeper.get('/team')).toMatchObject({
    myOpenTaskCount: 0,
    openTicketCount: 0,
    leaveToDecideCount: 0,
  });
});

test("the owner's overview counts the tickets and the leave that wait", async () => {
  const { owner, cashier } = await openTeam();
  await openTicket(cashier);
  await requestLeave(cashier);

  expect(await owner.get('/team')).toMatchObject({ openTicketCount: 1, leaveToDecideCount: 1 });
});

test('the next events are the first three that have not ended', async () => {
  const owner = await openShop();
  for (const day of ['14', '09', '12', '11', '13']) {
    await addEvent(owner, {
      title: day,
      start: `2027-03-${day}T07:00Z`,
      end: `2027-03-${day}T08:00Z`,
    });
  }

  const { nextEvents } = await owner.get('/team');

  expect(nextEvents.map((event) => event.title)).toEqual(['11', '12', '13']);
});
