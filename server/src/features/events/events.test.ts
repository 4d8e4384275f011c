import { openShop } from '@mizan/tests/shop';
import { addEvent, hireInAnotherBranch, listedIds, openTeam, toldOf } from '@mizan/tests/teamwork';

const nextDay = { start: '2027-03-12T10:00+03:00', end: '2027-03-12T11:00+03:00' };
const eventsOn = (member, day) => listedIds(member, '/events', { from: day, to: day });

test('attendees are told of an event', async () => {
  const { manager, cashier } = await openTeam();

  const event = await addEvent(manager, { attendees: [cashier] });

  expect(await cashier.notifications()).toMatchObject([
    { refType: 'event', refId: event.id, body: 'الخميس 11 مارس، 10:00 ص' },
  ]);
});

test('an event tells neither its creator nor someone uninvited', async () => {
  const { manager, cashier, storekeeper } = await openTeam();

  const event = await addEvent(manager, { attendees: [manager, cashier] });

  expect(await toldOf(manager, event)).toEqual([]);
  expect(await toldOf(storekeeper, event)).toEqual([]);
});

test('a move tells attendees, and someone invited with it is only invited', async () => {
  const { manager, cashier, storekeeper } = await openTeam();
  const event = await addEvent(manager, { attendees: [cashier] });

  await manager.patch(`/events/${event.id}`, {
    ...nextDay,
    attendeeIds: [cashier.user.id, storekeeper.user.id],
  });

  expect(await toldOf(cashier, event)).toEqual(['invitedToEvent', 'eventMoved']);
  expect(await toldOf(storekeeper, event)).toEqual(['invitedToEvent']);
});

test('an attendee who is taken off is told, by the title and time that they knew', async () => {
  const { manager, cashier } = await openTeam();
  const event = await addEvent(manager, { attendees: [cashier] });

  await manager.patch(`/events/${event.id}`, { ...nextDay, title: 'تقييم', attendeeIds: [] });

  expect(await cashier.notifications()).toMatchObject([
    { title: 'أُلغيت دعوتك إلى «اجتماع الفرع»', body: 'الخميس 11 مارس، 10:00 ص' },
    { type: 'invitedToEvent' },
  ]);
});

test('taking oneself off an event tells nobody', async () => {
  const { manager, cashier } = await openTeam();
  const event = await addEvent(manager, { attendees: [manager, cashier] });

  await manager.patch(`/events/${event.id}`, { attendeeIds: [cashier.user.id] });

  expect(await toldOf(manager, event)).toEqual([]);
  expect(await toldOf(cashier, event)).toEqual(['invitedToEvent']);
});

test('a new title tells nobody', async () => {
  const { manager, cashier } = await openTeam();
  const event = await addEvent(manager, { attendees: [cashier] });

  await manager.patch(`/events/${event.id}`, { title: 'اجتماع' });

  expect(await toldOf(cashier, event)).toEqual(['invitedToEvent']);
});

test('deleting an event tells its attendees and takes it off the calendar', async () => {
  const { manager, cashier } = await openTeam();
  const event = await addEvent(manager, { attendees: [cashier] });

  await manager.delete(`/events/${event.id}`);

  expect(await toldOf(cashier, event)).toEqual(['invitedToEvent', 'eventDeleted']);
  expect(await listedIds(cashier, '/events')).toEqual([]);
});

test('an attendee is not told of their own move or deletion', async () => {
  const owner = await openShop();
  const event = await addEvent(owner, { attendees: [owner] });

  await owner.patch(`/events/${event.id}`, nextDay);
  await owner.delete(`/events/${event.id}`);

  expect(await toldOf(owner, event)).toEqual([]);
});

test('a deleted event cannot be changed', async () => {
  const owner = await openShop();
  const event = await addEvent(owner);
  await owner.delete(`/events/${event.id}`);

  await expect(owner.patch(`/events/${event.id}`, nextDay)).rejects.toMatchObject({
    code: 'eventDeleted',
  });
});

test('an event must end after it starts, in whatever zone each is written', async () => {
  const owner = await openShop();

  await expect(
    addEvent(owner, { start: '2027-03-11T07:00Z', end: '2027-03-11T10:00+03:00' }),
  ).rejects.toMatchObject({
    fields: { end: 'endNotAfterStart' },
  });
});

test('a start cannot be moved past the end', async () => {
  const owner = await openShop();
  const event = await addEvent(owner);

  await expect(owner.patch(`/events/${event.id}`, { start: nextDay.start })).rejects.toMatchObject({
    fields: { end: 'endNotAfterStart' },
  });
});

test('an event cannot last a year', async () => {
  const owner = await openShop();

  await expect(addEvent(owner, { end: '2028-03-11T10:00Z' })).rejects.toMatchObject({
    fields: { end: 'eventTooLong' },
  });
});

test("an event falls on the company's day, not on UTC's", async () => {
  const owner = await openShop();

  const event = await addEvent(owner, { start: '2027-03-11T21:30Z', end: '2027-03-11T22:30Z' });

  expect(await eventsOn(owner, '2027-03-11')).toEqual([]);
  expect(await eventsOn(owner, '2027-03-12')).toEqual([event.id]);
});

test('the month counts an event on every day that it touches', async () => {
  const owner = await openShop();
  await addEvent(owner, { start: '2027-03-11T10:00+03:00', end: '2027-03-13T00:00+03:00' });
  await addEvent(owner, nextDay);

  const { eventCounts } = await owner.get('/calendar', { monthOf: '2027-03-01' });

  expect(eventCounts).toEqual({ '2027-03-11': 1, '2027-03-12': 2 });
});

test("staff neither list nor open another branch's event", async () => {
  const owner = await openShop();
  const outsider = await hireInAnotherBranch(owner, 'staff');
  const event = await addEvent(owner);

  expect(await listedIds(outsider, '/events')).toEqual([]);
  await expect(outsider.get(`/events/${event.id}`)).rejects.toMatchObject({ status: 403 });
});

test("staff see another branch's event once invited", async () => {
  const owner = await openShop();
  const outsider = await hireInAnotherBranch(owner, 'staff');

  const event = await addEvent(owner, { attendees: [outsider] });

  expect(await listedIds(outsider, '/events')).toEqual([event.id]);
});

test('an event with no branch shows in every branch, and in no other company', async () => {
  const owner = await openShop();
  const outsider = await hireInAnotherBranch(owner, 'staff');
  const stranger = await openShop({ server: owner.server });

  const event = await addEvent(owner, { branchId: null });

  expect(await listedIds(outsider, '/events')).toEqual([event.id]);
  expect(await listedIds(stranger, '/events')).toEqual([]);
});

test('a manager cannot add an event to another branch', async () => {
  const owner = await openShop();
  const outsider = await hireInAnotherBranch(owner, 'manager');

  await expect(addEvent(outsider, { branchId: owner.branchId })).rejects.toMatchObject({
    code: 'notYourBranch',
  });
});

test('an attendee cannot delete the event', async () => {
  const { manager, cashier } = await openTeam();
  const event = await addEvent(manager, { attendees: [cashier] });

  await expect(cashier.delete(`/events/${event.id}`)).rejects.toMatchObject({ status: 403 });
});
