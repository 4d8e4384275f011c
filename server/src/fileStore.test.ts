import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { cleanUpAfterTest } from '@mizan/tests/cleanUp';
import { openFileStore } from './fileStore';

test('a stored file is there when the store is opened again', async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'mizan-'));
  cleanUpAfterTest(() => rmSync(folder, { recursive: true }));

  const name = await openFileStore(folder).put(Buffer.from('إيصال'));

  expect(String(await openFileStore(folder).read(name))).toBe('إيصال');
});
