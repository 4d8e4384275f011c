import { atom, useAtomValue } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { preferencesAtom } from '../../data/atoms';
import { useDevice } from '../../data/phone';
import { workspaceAtom } from '../../data/workspace';
import { BehindLock, LockCoverContext } from '../../ui/BehindLock';
import { createLock, type LockState } from './createLock';
import { LockScreen } from './LockScreen';

const isGuardedAtom = atom(
  (get) => get(preferencesAtom).lockEnabled && get(workspaceAtom) !== null,
);

export function AppLock({ children }: { children: ReactNode }): ReactNode {
  const device = useDevice();
  const isGuarded = useAtomValue(isGuardedAtom);
  const [state, setState] = useState<LockState>(isGuarded ? 'locked' : 'open');
  const [lock] = useState(() => createLock(device, state, setState));

  useEffect(() => {
    if (isGuarded) return lock.watch();
    lock.lift();
  }, [isGuarded, lock]);
  useEffect(() => void device.security.hideInAppSwitcher(isGuarded), [device, isGuarded]);

  const cover = <LockScreen onUnlock={state === 'locked' ? lock.askToUnlock : undefined} />;
  return (
    <LockCoverContext value={state === 'open' ? null : cover}>
      <BehindLock>{children}</BehindLock>
    </LockCoverContext>
  );
}
