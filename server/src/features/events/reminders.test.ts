import { openShop } from '@mizan/tests/shop';
import { addEvent, openTeam } from '@mizan/tests/teamwork';

async function reminderTimes(member) {
  return (await member.get('/changes')).reminders.map(({ at }) => at);
}

test('an attendee is reminded the chosen minutes before the start', async () => {
  const { manager, cashier } = await openTeam();

  const event = await addEvent(manager, { attendees: [cashier], reminderMin: 30 });

  expect((await cashier.get('/changes')).reminders).toMatchObject([
    { at: '2027-03-11T06:30:00.000Z', refType: 'event', refId: event.id },
  ]);
});

test('whoever does not attend is not reminded', async () => {
  const { owner, cashier } = await openTeam();

  await addEvent(owner, { attendees: [cashier], reminderMin: 30 });

  expect(await reminderTimes(owner)).toEqual([]);
});

test('zero minutes reminds at the start, and no minutes never', async () => {
  const owner = await openShop();

  await addEvent(owner, { attendees: [owner], reminderMin: 0 });
  await addEvent(owner, { attendees: [owner], reminderMin: null });

  expect(await reminderTimes(owner)).toEqual(['2027-03-11T07:00:00.000Z']);
});

test('an attendee who is taken off the event is no longer reminded', async () => {
  const { manager, cashier } = await openTeam();
  const event = await addEvent(manager, { attendees: [cashier], reminderMin: 30 });

  await manager.patch(`/events/${event.id}`, { attendeeIds: [] });

  expect(await reminderTimes(cashier)).toEqual([]);
});

test('a reminder is no longer sent once its event is long past', async () => {
  const owner = await openShop();
  await addEvent(owner, { attendees: [owner], reminderMin: 30 });

  owner.server.setTime('2027-03-11T09:00:00Z');

  expect(await reminderTimes(owner)).toEqual([]);
});
