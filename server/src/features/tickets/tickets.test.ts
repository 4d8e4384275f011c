import { openShop } from '@mizan/tests/shop';
import {
  assignTicket,
  deactivate,
  hireAgent,
  hireInAnotherBranch,
  listedIds,
  openTeam,
  openTicket,
  setTicketStatus,
  toldOf,
} from '@mizan/tests/teamwork';

test('support agents are told of a new ticket', async () => {
  const { owner, cashier } = await openTeam();
  const agent = await hireAgent(owner);

  const ticket = await openTicket(cashier);

  expect(await agent.notifications()).toMatchObject([{ refType: 'ticket', refId: ticket.id }]);
});

test('the owner is not told of a ticket that an agent can take', async () => {
  const { owner, cashier } = await openTeam();
  await hireAgent(owner);

  expect(await toldOf(owner, await openTicket(cashier))).toEqual([]);
});

test('with no active agent, the owner is told', async () => {
  const { owner, cashier } = await openTeam();
  await deactivate(owner, await hireAgent(owner));

  expect(await toldOf(owner, await openTicket(cashier))).toEqual(['ticketOpened']);
});

test("the only agent's own ticket goes to the owner", async () => {
  const owner = await openShop();
  const agent = await hireAgent(owner);

  const ticket = await openTicket(agent);

  expect(await toldOf(owner, ticket)).toEqual(['ticketOpened']);
  expect(await toldOf(agent, ticket)).toEqual([]);
});

test('the author is told of a new status, once', async () => {
  const { owner, cashier } = await openTeam();
  const ticket = await openTicket(cashier);

  await setTicketStatus(owner, ticket, 'resolved');
  await setTicketStatus(owner, ticket, 'resolved');

  expect(await toldOf(cashier, ticket)).toEqual(['ticketStatusChanged']);
});

test('an author who closes their ticket is not told', async () => {
  const { cashier } = await openTeam();
  const ticket = await openTicket(cashier);

  await setTicketStatus(cashier, ticket, 'closed');

  expect(await toldOf(cashier, ticket)).toEqual([]);
});

test('an agent who takes a ticket is not told that they did', async () => {
  const { owner, cashier } = await openTeam();
  const agent = await hireAgent(owner);
  const ticket = await openTicket(cashier);

  await assignTicket(agent, ticket, agent);

  expect(await toldOf(agent, ticket)).toEqual(['ticketOpened']);
});

test('the author neither resolves nor assigns their ticket', async () => {
  const { cashier } = await openTeam();
  const ticket = await openTicket(cashier);

  await expect(setTicketStatus(cashier, ticket, 'resolved')).rejects.toMatchObject({ status: 403 });
  await expect(assignTicket(cashier, ticket, cashier)).rejects.toMatchObject({ status: 403 });
});

test('an assignee who is no agent can resolve the ticket', async () => {
  const { owner, cashier, storekeeper } = await openTeam();
  const ticket = await openTicket(cashier);
  await assignTicket(owner, ticket, storekeeper);

  await setTicketStatus(storekeeper, ticket, 'resolved');

  expect((await cashier.get(`/tickets/${ticket.id}`)).status).toBe('resolved');
});

test("an agent's queue holds the unresolved tickets of every branch", async () => {
  const { owner, cashier } = await openTeam();
  const agent = await hireAgent(owner);
  const waiting = await openTicket(await hireInAnotherBranch(owner, 'staff'));
  await setTicketStatus(agent, await openTicket(cashier), 'resolved');

  expect(await listedIds(agent, '/tickets', { status: 'unresolved' })).toEqual([waiting.id]);
});

test("other staff list their own tickets, and cannot open a colleague's", async () => {
  const { cashier, storekeeper } = await openTeam();
  const own = await openTicket(cashier);
  const other = await openTicket(storekeeper);

  expect(await listedIds(cashier, '/tickets')).toEqual([own.id]);
  await expect(cashier.get(`/tickets/${other.id}`)).rejects.toMatchObject({ status: 403 });
});

test('a manager lists the tickets of their own staff only', async () => {
  const { owner, manager, cashier } = await openTeam();
  const ours = await openTicket(cashier);
  await openTicket(await hireInAnotherBranch(owner, 'staff'));

  expect(await listedIds(manager, '/tickets')).toEqual([ours.id]);
});

test("an agent sees nothing of another company's tickets", async () => {
  const owner = await openShop();
  const ticket = await openTicket(owner);
  const stranger = await hireAgent(await openShop({ server: owner.server }));

  expect(await listedIds(stranger, '/tickets')).toEqual([]);
  await expect(stranger.get(`/tickets/${ticket.id}`)).rejects.toMatchObject({ status: 404 });
});
