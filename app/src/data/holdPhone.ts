import type { Device } from '../device/Device';
import { openPhone, type Phone } from './phone';
import { resumeSession } from './session';
import { workspaceAtom } from './workspace';

interface Hold {
  opening: Promise<Phone>;
  release(): void;
}

const held = new WeakMap<Device, { opening: Promise<Phone>; holders: number }>();

/**
 * The screens and the background task can run at the same time. They share one phone, since two
 * would write into each other's transactions. It closes when the last of them lets go.
 */
export function holdPhone(device: Device): Hold {
  const shared = held.get(device) ?? { opening: start(device), holders: 0 };
  held.set(device, shared);
  shared.holders++;

  return {
    opening: shared.opening,
    release() {
      shared.holders--;
      if (shared.holders > 0) return;
      held.delete(device);
      // A phone that failed to open has nothing to close, and its holders have been told.
      shared.opening.then(
        ({ store }) => store.get(workspaceAtom)?.close(),
        () => undefined,
      );
    },
  };
}

async function start(device: Device): Promise<Phone> {
  const phone = await openPhone(device);
  await resumeSession(phone);
  return phone;
}
