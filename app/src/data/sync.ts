import type { Changes } from '@mizan/domain/api/changes';
import { requirePhotoType } from '@mizan/domain/photos';
import { isFinalRefusal, type Refusal } from '@mizan/domain/refusals';
import type { ApiClient } from './apiClient';
import type { LocalDatabase } from './localDatabase';
import type { EntryOf, Outbox, OutboxEntry } from './outbox';
import { pathOfKind } from './queuedRecords';
import { applyChanges, readCursor } from './replica/applyChanges';

/** A screen that is waiting for the server's answer. */
interface Watcher {
  /** False for an edit of a sale that was made earlier, whose customer has left. */
  isAtCounter: boolean;
  tell(refusal?: Refusal): void;
}

export interface SyncParts {
  api: ApiClient;
  database: LocalDatabase;
  outbox: Outbox;
  /** By entry key. */
  watchers: Map<string, Watcher>;
  onPosted(entry: OutboxEntry, answer: object): void;
  onPulled(changes: Changes): Promise<void>;
}

/**
 * Pulling comes before the first send, so with no signal nothing is marked as sent and frozen.
 * Throws when the server cannot be reached; the caller tries again later.
 */
export async function syncOnce(parts: SyncParts): Promise<void> {
  await resend(parts);
  await pull(parts);
  while ((await sendQueue(parts)) > 0) await pull(parts);
}

/** Answers with how many entries it sent. */
async function resend(parts: SyncParts): Promise<number> {
  const entries = await parts.outbox.list(['sent']);
  for (const entry of entries) await send(parts, entry);
  return entries.length;
}

async function sendQueue(parts: SyncParts): Promise<number> {
  let count = await resend(parts);
  for (let entry = await parts.outbox.takeNext(); entry; entry = await parts.outbox.takeNext()) {
    await send(parts, entry);
    count++;
  }
  return count;
}

async function pull({ api, database, outbox, onPulled }: SyncParts): Promise<void> {
  let cursor = await readCursor(database);
  const pages: Changes[] = [];
  for (let hasMore = true; hasMore;) {
    const page = await api.get<Changes>('/changes', { cursor });
    ({ cursor, hasMore } = page);
    pages.push(page);
    // Any page may hold a posted sale's effect on stock, so these are applied with the last.
    if (hasMore && !page.reset && (await outbox.list(['posted'])).length > 0) continue;

    await applyChanges(database, pages);
    for (const applied of pages.splice(0)) await onPulled(applied);
  }
}

async function send(parts: SyncParts, entry: OutboxEntry): Promise<void> {
  const { api, outbox, watchers, onPosted } = parts;
  const { key, attempt, kind, body } = entry;
  try {
    if (entry.kind === 'expense') await sendPhoto(parts, entry);
    const answer = await api.write<object>({
      method: 'POST',
      path: pathOfKind[kind],
      body,
      idempotencyKey: key,
      attempt,
    });
    await outbox.markPosted(entry);
    onPosted(entry, answer);
    watchers.get(key)?.tell();
  } catch (error) {
    if (!isFinalRefusal(error)) throw error;
    await takeRefusal(parts, entry, error);
  }
}

async function sendPhoto({ api, outbox }: SyncParts, { body }: EntryOf<'expense'>): Promise<void> {
  const bytes = body.photoId && (await outbox.photoOf(body.id));
  if (!bytes) return;
  await api.upload(`/expense-photos/${body.photoId}`, {
    mediaType: requirePhotoType(bytes),
    bytes,
  });
}

async function takeRefusal(
  { outbox, watchers }: SyncParts,
  entry: OutboxEntry,
  refusal: Refusal,
): Promise<void> {
  const watcher = watchers.get(entry.key);
  // The customer has left with the goods, so only the owner can settle it.
  if (entry.kind === 'invoice' && refusal.code === 'insufficientStock' && !watcher?.isAtCounter) {
    await outbox.requeue(entry.key, { ...entry.body, status: 'draft', sendToOwner: true });
    return;
  }
  await outbox.markRefused(entry, refusal.code);
  watcher?.tell(refusal);
}
