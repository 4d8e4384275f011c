import { setImmediate } from 'node:timers/promises';
import { createAppState } from '@mizan/tests/appState';
import { createFakeSecurity } from '../../../../dev/device/createFakeSecurity';
import { createLock } from './createLock';

/** A lock on a phone that recognises nobody. */
async function watchLock(initial = 'open') {
  const appState = createAppState();
  const security = Object.assign(createFakeSecurity(), { biometrics: 'fails', passcode: 'fails' });
  const states = [initial];
  let wallMs = 0;
  const device = { security, now: () => new Date(wallMs), onAppStateChange: appState.onChange };
  const lock = createLock(device, initial, (state) => states.push(state));
  lock.watch();
  await setImmediate();

  return {
    ...lock,
    appState,
    security,
    state: () => states.at(-1),
    async leave({ seconds, steadySeconds = seconds, as = 'background' }) {
      appState.set(as);
      wallMs += seconds * 1000;
      security.steadyMs += steadySeconds * 1000;
      appState.set('active');
      await setImmediate();
    },
  };
}

test.each([
  ['just under two minutes away', 'open', { seconds: 119 }],
  ['two minutes away', 'locked', { seconds: 120 }],
  ['an hour asleep', 'locked', { seconds: 3600, steadySeconds: 5 }],
  ['the clock is turned back', 'locked', { seconds: -1, steadySeconds: 30 }],
  ['the clock is turned back to just after leaving', 'locked', { seconds: 30, steadySeconds: 600 }],
  ['a long time under a system dialog', 'open', { seconds: 600, as: 'inactive' }],
])('after %s the app is %s', async (_name, state, absence) => {
  const lock = await watchLock();

  await lock.leave(absence);

  expect(lock.state()).toBe(state);
});

test('leaving for a moment does not open a locked app', async () => {
  const lock = await watchLock('locked');

  await lock.leave({ seconds: 1 });

  expect(lock.state()).toBe('locked');
});

test('removing biometrics and the passcode does not open it', async () => {
  const lock = await watchLock('locked');
  Object.assign(lock.security, { biometrics: 'notSet', passcode: 'notSet' });

  await lock.askToUnlock();

  expect(lock.state()).toBe('locked');
});

test('coming back to a locked app asks for biometrics without a tap', async () => {
  const lock = await watchLock('locked');
  lock.security.biometrics = 'matches';

  await lock.leave({ seconds: 1 });

  expect(lock.state()).toBe('open');
});

test('a cancelled prompt that put the app in the background does not bring up another', async () => {
  const lock = await watchLock('locked');
  lock.security.authenticate = jest.fn(async () => {
    lock.appState.set('background');
    return false;
  });

  await lock.askToUnlock();
  lock.appState.set('active');

  expect(lock.security.authenticate).toHaveBeenCalledTimes(1);
});

test('leaving just as the prompt succeeds still starts the two minutes', async () => {
  const lock = await watchLock('locked');
  jest.spyOn(lock.security, 'authenticate').mockImplementationOnce(async () => {
    lock.appState.set('background');
    return true;
  });

  await lock.askToUnlock();
  lock.security.steadyMs += 120_000;
  lock.appState.set('active');

  expect(lock.state()).toBe('locked');
});
