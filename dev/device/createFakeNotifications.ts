import type { Notifications, Push, Reminder, TappedPush } from '../../app/src/device/Notifications';

export interface FakeNotifications extends Notifications {
  sent: Push[];
  reminders: Reminder[];
  allowed: boolean;
  /** As on a phone, a tap while the app is closed waits for it to start. */
  tap(push: TappedPush): void;
}

/** Records what the system would show. */
export function createFakeNotifications(): FakeNotifications {
  let listener: ((tapped: TappedPush) => void) | undefined;
  const earlierTaps: TappedPush[] = [];

  const fake: FakeNotifications = {
    sent: [],
    reminders: [],
    allowed: true,
    send: async (push) => void fake.sent.push(push),
    replaceReminders: async (reminders) => void (fake.reminders = reminders),
    async clear() {
      fake.sent = [];
      fake.reminders = [];
    },
    askPermission: async () => undefined,
    isAllowed: async () => fake.allowed,
    openSettings: async () => undefined,
    tap: (push) => (listener ? listener(push) : void earlierTaps.push(push)),
    onTap(newListener) {
      listener = newListener;
      for (const tapped of earlierTaps.splice(0)) listener(tapped);
      return () => (listener = undefined);
    },
  };
  return fake;
}
