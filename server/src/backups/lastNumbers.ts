import type { VoucherType } from '@mizan/domain/api/vouchers';
import type { DocumentKind } from '@mizan/domain/documentStatus';
import { and, eq } from 'drizzle-orm';
import { readDatabase, type Database } from '../db/database';
import { companies, users } from '../db/schema/companies';
import { counters } from '../db/schema/journal';
import { numberGaps } from '../db/schema/numberGaps';
import { OperatorError } from '../operatorError';

type Counter = typeof counters.$inferSelect;

export interface NextNumber {
  owner: string;
  series: string;
  next: number;
}

const SERIES: (DocumentKind | VoucherType)[] = [
  'invoice',
  'creditNote',
  'bill',
  'supplierReturn',
  'receipt',
  'payment',
];

const TOLD = new RegExp(`^(?:(.+):)?(${SERIES.join('|')})=(\\d{1,9})$`);

function listOwners(db: Database): { companyId: string; email: string }[] {
  return db
    .select({ companyId: companies.id, email: users.email })
    .from(companies)
    .innerJoin(users, eq(users.id, companies.ownerId))
    .all();
}

/** Reads `invoice=1042`, or `owner@example.com:invoice=1042` where there are several companies. */
export function readToldNumber(db: Database, told: string): Counter {
  const [, email, series, last] = TOLD.exec(told) ?? [];
  if (!series) {
    throw new OperatorError(`${told} is not SERIES=NUMBER. The series are ${SERIES.join(', ')}.`);
  }

  const owners = listOwners(db);
  const [owner, another] = owners.filter((each) => !email || each.email === email.toLowerCase());
  if (!owner || another) {
    const choices = owners.map((each) => `${each.email}:${series}=${last}`);
    throw new OperatorError(["Name the company by its owner's email:", ...choices].join('\n'));
  }
  return { companyId: owner.companyId, series, last: Number(last) };
}

/** None when the database is gone or damaged, which is often why it is being replaced. */
export function readCounters(database: string): Counter[] {
  const query = 'select company_id as companyId, series, last from counters';
  try {
    return readDatabase(database, (client) => client.prepare<[], Counter>(query).all());
  } catch {
    return [];
  }
}

/** Moves a counter forward, never back, and records the numbers that it passes over. */
export function skipTo(db: Database, { companyId, series, last }: Counter, now: Date): void {
  const ofSeries = and(eq(counters.companyId, companyId), eq(counters.series, series));
  const reached = db.select().from(counters).where(ofSeries).get()?.last ?? 0;
  const isInBackup = db.select().from(companies).where(eq(companies.id, companyId)).get();
  if (last <= reached || !isInBackup) return;

  db.insert(numberGaps)
    .values({ companyId, series, first: reached + 1, last, restoredAt: now.toISOString() })
    .run();
  db.insert(counters)
    .values({ companyId, series, last })
    .onConflictDoUpdate({ target: [counters.companyId, counters.series], set: { last } })
    .run();
}

export function listNextNumbers(db: Database): NextNumber[] {
  return listOwners(db).flatMap(({ companyId, email }) =>
    db
      .select()
      .from(counters)
      .where(eq(counters.companyId, companyId))
      .all()
      .map(({ series, last }) => ({ owner: email, series, next: last + 1 })),
  );
}
