import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { readDatabase } from '../db/database';
import { nameByContent, openFileStore } from '../fileStore';

/**
 * Copies the photos that a database names and that `to` lacks. Answers with the names of those
 * that are missing or damaged in `from`.
 */
export async function copyPhotos(database: string, from: string, to: string): Promise<string[]> {
  const names = readDatabase(database, (client) =>
    client.prepare<[], string>('select distinct file from expense_photos').pluck().all(),
  );
  const store = openFileStore(to);
  const lost: string[] = [];
  for (const name of names.filter((each) => !existsSync(path.join(to, each)))) {
    const source = path.join(from, name);
    const bytes = existsSync(source) && (await readFile(source));
    if (bytes && nameByContent(bytes) === name) await store.put(bytes);
    else lost.push(name);
  }
  return lost;
}
