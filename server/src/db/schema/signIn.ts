import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { total } from './columns';
import { users } from './companies';

export const signInCodes = sqliteTable('sign_in_codes', {
  email: text().primaryKey(),
  hash: text().notNull(),
  expiresAt: text().notNull(),
  attempts: total(),
});

/** Kept apart from the codes, so that asking for a new code does not forget them. */
export const wrongGuesses = sqliteTable(
  'wrong_guesses',
  { email: text().notNull(), at: text().notNull() },
  (table) => [index('wrong_guesses_email').on(table.email, table.at)],
);

/** One signed-in phone. Deleting the row signs it out. */
export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    email: text().notNull(),
    /** Null until the person has a company. */
    userId: text().references(() => users.id),
    deviceName: text(),
    createdAt: text().notNull(),
    lastSyncAt: text(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);
export type SessionRow = typeof sessions.$inferSelect;
