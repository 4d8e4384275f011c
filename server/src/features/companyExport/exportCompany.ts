import type { Context } from '../../context';
import type { FileStore } from '../../fileStore';
import { writeZip } from '../../http/zip';
import { listFiles } from './listFiles';
import { openSnapshot } from './snapshot';

/** All the company's data as a zip, made only as fast as it is read. */
export async function* exportCompany(context: Context, store: FileStore): AsyncGenerator<Buffer> {
  const snapshot = openSnapshot(context);
  try {
    yield* writeZip(listFiles(context, snapshot, store), context.now);
  } finally {
    snapshot.close();
  }
}
