import { integer } from 'drizzle-orm/sqlite-core';

export const flag = () => integer({ mode: 'boolean' }).notNull().default(false);
export const total = () => integer().notNull().default(0);

/** The order in which rows were written. Lists page by it. */
export const sequence = () => integer().primaryKey();
