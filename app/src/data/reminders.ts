import type { Notifications, Reminder } from '../device/Notifications';

/** Every pull brings the whole set of reminders. The system is handed it only when it differs. */
export function createReminderKeeper(
  notifications: Pick<Notifications, 'replaceReminders'>,
  signal: AbortSignal,
): (reminders: Reminder[]) => Promise<void> {
  let scheduled: string | undefined;

  return async (reminders) => {
    const wanted = JSON.stringify(reminders);
    if (wanted === scheduled || signal.aborted) return;
    try {
      await notifications.replaceReminders(reminders);
      scheduled = wanted;
    } catch {
      // The sync goes on, and the next pull tries again.
      scheduled = undefined;
    }
  };
}
