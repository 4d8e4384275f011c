import { createReminderKeeper } from './reminders';

const reminders = [{ id: 'meeting', at: '2027-03-11T06:30:00.000Z' }];

function createKeeper(signal = new AbortController().signal) {
  const replaceReminders = jest.fn(async () => undefined);
  return { replaceReminders, keep: createReminderKeeper({ replaceReminders }, signal) };
}

test('an unchanged set is scheduled only once', async () => {
  const { keep, replaceReminders } = createKeeper();

  await keep(reminders);
  await keep([...reminders]);

  expect(replaceReminders).toHaveBeenCalledTimes(1);
});

test('a set that the system refused is scheduled on the next pull', async () => {
  const { keep, replaceReminders } = createKeeper();
  replaceReminders.mockRejectedValueOnce(new Error('busy'));

  await keep(reminders);
  await keep(reminders);

  expect(replaceReminders).toHaveBeenCalledTimes(2);
});

test('nothing is scheduled after signing out', async () => {
  const { keep, replaceReminders } = createKeeper(AbortSignal.abort());

  await keep(reminders);

  expect(replaceReminders).not.toHaveBeenCalled();
});
