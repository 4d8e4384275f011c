import * as Expo from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Notifications, Push, Reminder } from './Notifications';

const channelId = 'alerts';
// iOS keeps no more than this.
const MOST_REMINDERS = 64;
// iOS refuses a time that has passed by the moment it is scheduled.
const SOONEST_MS = 5000;

export function createNativeNotifications(): Notifications {
  // Without a handler, nothing shows while the app is open.
  Expo.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // One replacement at a time, or an older set could be scheduled after a newer one cancelled it.
  let replacing = Promise.resolve();
  function replaceReminders(reminders: Reminder[]): Promise<void> {
    const replace = (): Promise<void> => scheduleOnly(reminders);
    replacing = replacing.then(replace, replace);
    return replacing;
  }

  return {
    replaceReminders,

    async send(push) {
      await openChannel();
      await schedule(push, { channelId });
    },

    async clear() {
      await replaceReminders([]);
      await Expo.dismissAllNotificationsAsync();
      Expo.clearLastNotificationResponse();
    },

    async askPermission() {
      await openChannel();
      // Not by status: Android says "denied" before it has ever asked.
      const { granted, canAskAgain } = await Expo.getPermissionsAsync();
      if (!granted && canAskAgain) await Expo.requestPermissionsAsync();
    },

    isAllowed: async () => (await Expo.getPermissionsAsync()).granted,
    openSettings: () => Linking.openSettings(),

    onTap(listener) {
      function tell({ notification }: Expo.NotificationResponse): void {
        const { identifier, content } = notification.request;
        const { refType, refId } = content.data ?? {};
        Expo.clearLastNotificationResponse();
        listener({ id: identifier, refType: String(refType), refId: String(refId) });
      }

      const subscription = Expo.addNotificationResponseReceivedListener(tell);
      const earlierTap = Expo.getLastNotificationResponse();
      if (earlierTap) tell(earlierTap);
      return () => subscription.remove();
    },
  };
}

// Android neither asks for permission nor shows anything until the app has a channel.
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Expo.setNotificationChannelAsync(channelId, {
    name: 'الإشعارات والتذكيرات',
    importance: Expo.AndroidImportance.HIGH,
  });
}

async function scheduleOnly(reminders: Reminder[]): Promise<void> {
  const soonest = reminders
    .map((reminder) => ({ reminder, date: Date.parse(reminder.at) }))
    .filter(({ date }) => date > Date.now() + SOONEST_MS)
    .sort((first, second) => first.date - second.date)
    .slice(0, MOST_REMINDERS);

  await openChannel();
  await Expo.cancelAllScheduledNotificationsAsync();
  for (const { reminder, date } of soonest) {
    await schedule(reminder, { type: Expo.SchedulableTriggerInputTypes.DATE, date, channelId });
  }
}

function schedule(
  { id, title, body, refType, refId }: Push,
  trigger: Expo.NotificationTriggerInput,
): Promise<string> {
  return Expo.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { refType, refId }, sound: true },
    trigger,
  });
}
