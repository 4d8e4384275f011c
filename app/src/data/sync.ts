import type { Changes } from '@mizan/domain/api/changes';
import { requirePhotoType } from '@mizan/domain/photos';
import { Refusal, refusals } from '@mizan/domain/refusals';
import type { ApiClient } from './apiClient';
import type { LocalDatabase } from './localDatabase';
import type { EntryOf, Outbox, OutboxEntry } from './outbox';
import { pathOfKind } from './queuedRecords';
import { applyChanges, readCursor } from './replica/applyChanges';

export interface SyncParts {
  api: ApiClient;
  database: LocalDatabase;
  outbox: Outbox;
  /** By entry key, the screens that are waiting for the server's answer. */
  watchers: Map<string, (refusal?: Refusal) => void>;
  onPosted(entry: OutboxEntry, answer: object): void;
  onPulled(changes: Changes): Promise<void>;
}

/**
 * Pulling comes before the first send, so with no signal nothing is marked as sent and frozen.
 * Throws when the server cannot be reached; the caller tries again later.
 */
export async function syncOnce(parts: SyncParts): Promise<void> {
  const { outbox } = parts;
  for (const entry of await outbox.list(['sent'])) await send(parts, entry);
  await pull(parts);

  let entry = await outbox.takeNext();
  if (!entry) return;
  while (entry) {
    await send(parts, entry);
    entry = await outbox.takeNext();
  }
  await pull(parts);
}

async function pull({ api, database, onPulled }: SyncParts): Promise<void> {
  let changes: Changes;
  do {
    changes = await api.get('/changes', { cursor: await readCursor(database) });
    await applyChanges(database, changes);
    await onPulled(changes);
  } while (changes.hasMore);
}

async function send(parts: SyncParts, entry: OutboxEntry): Promise<void> {
  const { api, outbox, watchers, onPosted } = parts;
  const { key, kind, body } = entry;
  try {
    if (entry.kind === 'expense') await sendPhoto(parts, entry);
    const answer = await api.write<object>({
      method: 'POST',
      path: pathOfKind[kind],
      body,
      idempotencyKey: key,
    });
    await outbox.mark(key, 'posted');
    onPosted(entry, answer);
    watchers.get(key)?.();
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
  // With no screen waiting, the customer has left with the goods: only the owner can settle it.
  if (
    entry.kind === 'invoice' &&
    refusal.code === 'insufficientStock' &&
    !watchers.has(entry.key)
  ) {
    await outbox.requeue(entry.key, { ...entry.body, status: 'draft', sendToOwner: true });
    return;
  }
  await outbox.mark(entry.key, 'refused', refusal.code);
  watchers.get(entry.key)?.(refusal);
}

/** A refused token, a rate limit or a server fault says nothing about the record itself. */
function isFinalRefusal(error: unknown): error is Refusal {
  if (!(error instanceof Refusal)) return false;
  const { status } = refusals[error.code];
  return status < 500 && status !== 401 && status !== 429;
}
