import type { InferType } from 'yup';
import type { Profile } from './auth';
import type { EventReminder } from './events';
import { exactly, text } from './fields';
import type { Notification } from './notifications';
import type { OpenItem } from './openItems';
import type { Party } from './parties';
import type { Product } from './products';

export const changesQuerySchema = exactly({ cursor: text(100) });
export type ChangesQuery = InferType<typeof changesQuerySchema>;

export interface Changes {
  /** The cursor was for another role, other branches or a database since restored: start over. */
  reset: boolean;
  profile: Profile;
  products: Product[];
  parties: Party[];
  openItems: OpenItem[];
  /** The user's unread notifications since the cursor. A first pull has none. */
  notifications: Notification[];
  /** Records that were deleted, and open items that are now settled. */
  removedIds: string[];
  /** The whole set, not what changed in it. */
  reminders: EventReminder[];
  cursor: string;
  hasMore: boolean;
}
