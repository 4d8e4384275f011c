import type { User } from '@mizan/domain/api/users';
import { Refusal, type RefusalCode } from '@mizan/domain/refusals';
import type { SqlDriver } from '../device/Device';
import type { Bytes } from '../device/Files';
import { newId } from './ids';
import { readRecords, type LocalDatabase } from './localDatabase';
import { dependenciesOf, isDraft, type QueuedKind, type QueuedRecord } from './queuedRecords';

/**
 * `sent` may or may not have been posted, so it is frozen. `posted` has been, and stays only
 * until the next pull brings its effect on stock.
 */
export type OutboxState = 'waiting' | 'sent' | 'refused' | 'posted';

export type OutboxEntry = QueuedRecord & {
  /** The idempotency key. Editing keeps it, so no two versions of an entry are both posted. */
  key: string;
  /** Goes up each time it leaves `waiting`. Resending after a lost answer is the same attempt. */
  attempt: number;
  state: OutboxState;
  refusal: RefusalCode | null;
  /** It needs a record that the server has refused, and waits until that is settled. */
  isHeldBack: boolean;
  madeAt: string;
};

export type EntryOf<Kind extends QueuedKind> = Extract<OutboxEntry, { kind: Kind }>;

export interface OthersQueue {
  userId: string;
  userName: string;
  count: number;
}

export class EntryFrozen extends Error {}

/** One user's queue on this phone. */
export interface Outbox {
  /** Adds a record, or replaces its unsent entry. Answers with the entry's key. */
  put(record: QueuedRecord): Promise<string>;
  /** Marks the oldest entry that waits on nothing as sent, and answers with it. */
  takeNext(): Promise<OutboxEntry | undefined>;
  markPosted(entry: OutboxEntry): Promise<void>;
  markRefused(entry: OutboxEntry, refusal: RefusalCode): Promise<void>;
  /** Puts an entry that the server has just refused back in line, with another body. */
  requeue(key: string, body: QueuedRecord['body']): Promise<void>;
  discard(recordId: string): Promise<void>;
  list(states: OutboxState[]): Promise<OutboxEntry[]>;
  /** In every state, leaving out any whose effect the replica may already show. */
  listKind<Kind extends QueuedKind>(kind: Kind): Promise<EntryOf<Kind>[]>;
  find(recordId: string): Promise<OutboxEntry | undefined>;
  photoOf(recordId: string): Promise<Bytes | null>;
  listOthers(): Promise<OthersQueue[]>;
  adopt(userId: string): Promise<void>;
}

const DEPENDENCIES = `
  select 1 from json_each(outbox.depends_on) cross join outbox as needed on needed.record_id = value
  where needed.user_id = outbox.user_id`;

const ENTRY = `json_object('key', key, 'attempt', attempt, 'state', state, 'refusal', refusal,
  'kind', kind, 'body', json(body), 'title', title, 'amount', amount, 'madeAt', made_at,
  'isHeldBack', json(iif(exists (${DEPENDENCIES} and needed.state = 'refused'), 'true', 'false'))
  ) as json`;

const NEXT_READY = `
  select seq from outbox
  where user_id = ? and state = 'waiting'
    and not exists (${DEPENDENCIES} and needed.state <> 'posted')
  order by seq limit 1`;

const UNPOSTED_RECORD = `user_id = ? and record_id = ? and state <> 'posted'`;

const PUT = `
  insert into outbox (key, company_id, user_id, user_name, state, kind, record_id, depends_on,
    body, title, amount, made_at, photo)
  values (?, ?, ?, ?, 'waiting', ?, ?, ?, ?, ?, ?, ?, ?)
  on conflict (key) do update set state = 'waiting', refusal = null, body = excluded.body,
    depends_on = excluded.depends_on, title = excluded.title, amount = excluded.amount,
    photo = coalesce(excluded.photo, photo), may_be_in_replica = false`;

// A draft that is issued is sold now, so it takes a new time and the last place in line.
const DELETE_DRAFT = `
  delete from outbox where user_id = ? and record_id = ? and body ->> 'status' = 'draft'
    and (state = 'posted' or body ->> 'sendToOwner' is not true)`;

export function createOutbox(database: LocalDatabase, user: User, now: () => Date): Outbox {
  const entries = (sql: string, params: string[]): Promise<OutboxEntry[]> =>
    readRecords(database, sql, params);
  // An editor can stay open while its record is posted and leaves the queue. The latest answer
  // counts, since a restored server can refuse or hold what it once posted.
  const postedIds = new Set<string>();

  async function keyOfEditable(driver: SqlDriver, recordId: string): Promise<string | undefined> {
    const [entry] = await driver.getAllAsync<Pick<OutboxEntry, 'key' | 'state'>>(
      `select key, state from outbox where ${UNPOSTED_RECORD}`,
      [user.id, recordId],
    );
    if (entry?.state === 'sent') throw new EntryFrozen();
    return entry?.key;
  }

  return {
    put: (record) =>
      database.transaction(async (driver) => {
        const { kind, body, title, amount, photo = null } = record;
        const key = (await keyOfEditable(driver, body.id)) ?? newId();
        if (postedIds.has(body.id)) throw new Refusal('keyReused');
        await driver.runAsync(DELETE_DRAFT, [user.id, body.id]);
        const author = [user.companyId, user.id, user.displayName];
        const content = [
          JSON.stringify(dependenciesOf(record)),
          JSON.stringify(body),
          title,
          amount,
        ];
        await driver.runAsync(PUT, [
          key,
          ...author,
          kind,
          body.id,
          ...content,
          now().toISOString(),
          photo,
        ]);
        return key;
      }),

    async takeNext() {
      const [entry] = await entries(
        `update outbox set state = 'sent', attempt = attempt + 1
         where seq = (${NEXT_READY}) returning ${ENTRY}`,
        [user.id],
      );
      return entry;
    },

    async markPosted(entry) {
      if (isDraft(entry)) postedIds.delete(entry.body.id);
      else postedIds.add(entry.body.id);
      await database.run(`update outbox set state = 'posted' where key = ?`, [entry.key]);
    },

    async markRefused({ key, body }, refusal) {
      postedIds.delete(body.id);
      await database.run(`update outbox set state = 'refused', refusal = ? where key = ?`, [
        refusal,
        key,
      ]);
    },

    async requeue(key, body) {
      await database.run(`update outbox set state = 'waiting', body = ? where key = ?`, [
        JSON.stringify(body),
        key,
      ]);
    },

    discard: (recordId) =>
      database.transaction(async (driver) => {
        const key = await keyOfEditable(driver, recordId);
        if (key) await driver.runAsync('delete from outbox where key = ?', [key]);
      }),

    list: (states) =>
      entries(
        `select ${ENTRY} from outbox
         where user_id = ? and state in (select value from json_each(?)) order by seq`,
        [user.id, JSON.stringify(states)],
      ),

    listKind: (kind) =>
      readRecords(
        database,
        `select ${ENTRY} from outbox
         where user_id = ? and kind = ? and not may_be_in_replica order by seq`,
        [user.id, kind],
      ),

    async find(recordId) {
      const [entry] = await entries(`select ${ENTRY} from outbox where ${UNPOSTED_RECORD}`, [
        user.id,
        recordId,
      ]);
      return entry;
    },

    async photoOf(recordId) {
      const [entry] = await database.all<{ photo: Bytes | null }>(
        `select photo from outbox where ${UNPOSTED_RECORD}`,
        [user.id, recordId],
      );
      return entry?.photo ?? null;
    },

    listOthers: () =>
      database.all(
        `select user_id as userId, user_name as userName, count(*) as count from outbox
         where company_id = ? and user_id <> ? and state <> 'posted' group by user_id`,
        [user.companyId, user.id],
      ),

    async adopt(userId) {
      await database.run(
        'update outbox set user_id = ?, user_name = ? where user_id = ? and company_id = ?',
        [user.id, user.displayName, userId, user.companyId],
      );
    },
  };
}
