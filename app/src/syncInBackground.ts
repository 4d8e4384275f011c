import { holdPhone } from './data/holdPhone';
import { workspaceAtom } from './data/workspace';
import type { Device } from './device/Device';

/** Sends the outbox and shows new notifications, with no screen. Answers whether it got through. */
export async function syncInBackground(device: Device): Promise<boolean> {
  const { opening, release } = holdPhone(device);
  try {
    const workspace = (await opening).store.get(workspaceAtom);
    if (!workspace) return true;
    const gotThrough = await workspace.sync();
    await workspace.pushesSent();
    return gotThrough;
  } finally {
    release();
  }
}
