import { existsSync } from 'node:fs';
import { startProduction } from '../support/production';
import { openShop } from '../support/shop';

test('a server backs up with no setting for it', async () => {
  const server = await startProduction({ BACKUP_MINUTES: undefined });

  const { file } = await server.process.logs('backed up');

  expect(existsSync(file)).toBe(true);
});

test('a backup of a running server is restored once that server has stopped', async () => {
  const server = await startProduction();
  const shop = await openShop({ server });
  const kept = await shop.sell();
  const backup = (await server.npmRun('backup')).stdout.trim();
  await shop.sell();

  await expect(server.npmRun('restore', backup)).rejects.toThrow('Stop it first');
  await server.process.stop('SIGKILL');
  const { stdout } = await server.npmRun('restore', backup, '--last', 'receipt=7');
  await server.start();

  expect(stdout).toMatch(/The books agree.* invoice 3\n.* receipt 8\n.*--last/s);
  expect((await server.withToken(shop.token).get('/invoices')).items).toMatchObject([
    { id: kept.id },
  ]);
});

test('a restore that names no file lists the backups', async () => {
  const server = await startProduction();
  const backup = (await server.npmRun('backup')).stdout.trim();

  expect((await server.npmRun('restore')).stdout).toContain(backup);
});
