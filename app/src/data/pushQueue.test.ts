import { createPushQueue } from './pushQueue';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

/** Queues one push, and answers with the times at which it is tried. */
function sendFailing(failures, signal = new AbortController().signal) {
  const times = [];
  async function send() {
    if (times.push(Date.now()) <= failures) throw new Error('The system refused');
  }
  createPushQueue({ send }, signal).add({ id: 'first' });
  return times;
}

test('a push that keeps failing is retried three times, ever more slowly', async () => {
  const times = sendFailing(Infinity);

  await jest.runAllTimersAsync();

  expect(times).toEqual([0, 500, 1500, 3500]);
});

test('a push is not retried once it is sent', async () => {
  const times = sendFailing(1);

  await jest.runAllTimersAsync();

  expect(times).toEqual([0, 500]);
});

test('a push is not retried after signing out', async () => {
  const session = new AbortController();
  const times = sendFailing(1, session.signal);

  session.abort();
  await jest.runAllTimersAsync();

  expect(times).toEqual([0]);
});
