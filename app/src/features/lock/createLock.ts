import type { AppState, Device } from '../../device/Device';

/** `covered` hides the app while it is out of use, and lifts by itself on a quick return. */
export type LockState = 'open' | 'covered' | 'locked';

export interface Lock {
  /** Follows the app in and out of use. Answers with a function that stops. */
  watch(): () => void;
  askToUnlock(): Promise<void>;
  /** For when there is nothing to guard: the lock is off, or nobody is signed in. */
  lift(): void;
}

interface Moment {
  wall: number;
  steady: number;
}

const GRACE_MS = 2 * 60 * 1000;

// The wall clock can be set back and the steady one stops in sleep, so either of them can lock.
function isLongAfter(left: Moment, back: Moment): boolean {
  const byWall = back.wall - left.wall;
  return byWall < 0 || byWall >= GRACE_MS || back.steady - left.steady >= GRACE_MS;
}

export function createLock(
  device: Pick<Device, 'now' | 'security' | 'onAppStateChange'>,
  initial: LockState,
  onChange: (state: LockState) => void,
): Lock {
  let state = initial;
  let appState: AppState = 'active';
  let leftAt: Moment | undefined;
  let isAsking = false;

  const now = (): Moment => ({
    wall: device.now().getTime(),
    steady: device.security.steadyTime(),
  });

  function become(next: LockState): void {
    state = next;
    onChange(next);
  }

  function leave(): void {
    if (appState === 'background') leftAt ??= now();
    if (state === 'open') become('covered');
  }

  function comeBack(): void {
    const mustAsk = leftAt && (state === 'locked' || isLongAfter(leftAt, now()));
    leftAt = undefined;
    if (mustAsk) {
      become('locked');
      void askToUnlock();
    } else if (state === 'covered') {
      become('open');
    }
  }

  async function askToUnlock(): Promise<void> {
    if (isAsking) return;
    isAsking = true;
    const isRecognised = await device.security.authenticate().catch(() => false);
    isAsking = false;
    if (!isRecognised) return;
    become('open');
    if (appState !== 'active') leave();
  }

  return {
    askToUnlock,
    lift: () => become('open'),
    watch() {
      if (state === 'locked') void askToUnlock();
      return device.onAppStateChange((next) => {
        appState = next;
        // The system's prompt itself takes the app out of use.
        if (isAsking) return;
        if (next === 'active') comeBack();
        else leave();
      });
    },
  };
}
