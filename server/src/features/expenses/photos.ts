import { canSendOthersQueue } from '@mizan/domain/permissions';
import { requirePhotoType } from '@mizan/domain/photos';
import { Refusal } from '@mizan/domain/refusals';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { expensePhotos, expenses } from '../../db/schema/expenses';
import { requireInScope } from '../../db/scope';
import type { FileStore } from '../../fileStore';
import { findExpense } from './queries';

type PhotoRow = typeof expensePhotos.$inferSelect;

/** The same photo can be sent again under its id. Another one cannot take its place. */
export async function storePhoto(
  context: Context,
  files: FileStore,
  id: string,
  bytes: Buffer,
): Promise<void> {
  const { db, company, actor } = context;
  const mediaType = requirePhotoType(bytes);
  const file = await files.put(bytes);

  const stored = photoById(context, id);
  if (stored?.companyId === company.id && stored.file === file) return;
  if (stored) throw new Refusal('idTaken');
  db.insert(expensePhotos)
    .values({ id, companyId: company.id, file, mediaType, createdBy: actor.id })
    .run();
}

export function requireUnusedPhoto(context: Context, id: string): void {
  const { db, actor } = context;
  const photo = requireInScope(context, photoById(context, id));
  const mayUse = photo.createdBy === actor.id || canSendOthersQueue(actor);
  const isUsed = db.select().from(expenses).where(eq(expenses.photoId, id)).get() !== undefined;
  if (!mayUse || isUsed) throw new Refusal('photoUnavailable');
}

/** A photo is reached only through its expense, and so only by those who may see that. */
export function findPhotoOf(context: Context, expenseId: string): PhotoRow {
  const { photoId } = findExpense(context, expenseId);
  return requireInScope(context, photoId ? photoById(context, photoId) : undefined);
}

function photoById({ db }: Context, id: string): PhotoRow | undefined {
  return db.select().from(expensePhotos).where(eq(expensePhotos.id, id)).get();
}
