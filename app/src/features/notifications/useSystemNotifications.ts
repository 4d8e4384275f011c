import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../../data/phone';
import { useIsCovered } from '../../ui/BehindLock';
import { useOpenNotification } from './useOpenNotification';

/** Asks to show system notifications, and opens the record of one that is tapped. */
export function useSystemNotifications(): void {
  const { notifications } = useDevice();
  const isCovered = useIsCovered();
  const open = useEffectEvent(useOpenNotification());

  useEffect(() => void notifications.askPermission(), [notifications]);

  useEffect(() => {
    // Under the lock nobody listens, so the system keeps the tap until it opens.
    if (!isCovered) return notifications.onTap((tapped) => open(tapped));
  }, [notifications, isCovered]);
}
