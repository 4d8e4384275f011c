import { createHash, randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Files that never change once they are stored. */
export interface FileStore {
  /** Answers with the file's name, once the file would survive a power cut. */
  put(bytes: Buffer): Promise<string>;
  read(name: string): Promise<Buffer>;
}

/** So that a file sent twice is kept once. */
export function nameByContent(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export function openFileStore(folder: string): FileStore {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return {
    async put(bytes) {
      const name = nameByContent(bytes);
      const partial = path.join(folder, `${randomUUID()}.partial`);
      try {
        await writeFile(partial, bytes, { mode: 0o600, flush: true });
        await rename(partial, path.join(folder, name));
      } finally {
        await rm(partial, { force: true });
      }
      await flushFolder(folder);
      return name;
    },
    read: (name) => readFile(path.join(folder, name)),
  };
}

export async function flushFolder(folder: string): Promise<void> {
  // Windows cannot flush a folder.
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}
