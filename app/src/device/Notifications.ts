import type { Notification } from '@mizan/domain/api/notifications';

/** What the system shows, and the record that a tap on it opens. */
export type Push = Pick<Notification, 'id' | 'title' | 'body' | 'refType' | 'refId'>;

export interface Reminder extends Push {
  /** The instant at which it shows. */
  at: string;
}

/** Plain text, since the system may have kept it from another version of the app. */
export type TappedPush = Record<'id' | 'refType' | 'refId', string>;

export interface PushSender {
  send(push: Push): Promise<void>;
}

export interface Notifications extends PushSender {
  /** Makes these the only scheduled ones. Of those still to come, the soonest 64 are kept. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Removes all that is shown or scheduled. */
  clear(): Promise<void>;
  /** Shows the system's question, where the system still lets the app ask. */
  askPermission(): Promise<void>;
  isAllowed(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Also told of a tap that came while nobody listened. Answers with a function that stops. */
  onTap(listener: (tapped: TappedPush) => void): () => void;
}
