import { subDays } from 'date-fns/subDays';
import { lt } from 'drizzle-orm';
import { notifications } from '../../server/src/db/schema/activity';
import type { Demo } from './team';

/** The team has kept up with all but the last day. */
export function readOldNotifications({ services: { db, clock } }: Demo): void {
  db.update(notifications)
    .set({ read: true })
    .where(lt(notifications.at, subDays(clock(), 1).toISOString()))
    .run();
}
