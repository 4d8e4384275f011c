import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';

/** A place for unfinished files, on the disk that they will end on. The caller holds its lock. */
export async function withScratchFolder<Result>(
  parent: string,
  work: (scratch: string) => Promise<Result>,
): Promise<Result> {
  const scratch = path.join(parent, '.partial');
  const clear = (): Promise<void> => rm(scratch, { recursive: true, force: true });
  // A run that was killed has left its files here.
  await clear();
  await mkdir(scratch, { mode: 0o700 });
  return work(scratch).finally(clear);
}
