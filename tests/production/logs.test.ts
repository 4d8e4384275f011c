import { describeError } from '../../server/src/log';
import { partsOnDisk } from '../support/folders';
import { launch, START, startProduction } from '../support/production';
import { openShop } from '../support/shop';
import { connectSite } from '../support/website';

const ignore = () => undefined;

test('the log of a bad day holds no token, code or secret', async () => {
  const server = await startProduction();
  const { smtp, env } = server;
  const shop = await openShop({ server });
  const site = await connectSite(shop);
  for (const mood of ['quotesLogin', 'quotesMessage']) {
    smtp.mood = mood;
    await server.requestCode(shop.user.email).catch(ignore);
  }
  partsOnDisk(env.DATA_DIR).db.$client.exec('drop table audit_log');
  const salla = { kind: 'salla', branchId: shop.branchId, secret: site.secret };
  await shop.post(`/website-connections?token=${shop.token}`, salla).catch(ignore);
  await server.process.stop();

  // A process id can have six digits, like a code.
  const log = server.process.output().replaceAll(/"pid":\d+/g, '');
  const secrets = [shop.token, site.secret, env.SESSION_SECRET, smtp.password];
  expect(log).toMatch(/535 \(EAUTH\).*\(EMESSAGE\).*no such table/s);
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  expect(log).not.toMatch(new RegExp(`\\b(${smtp.codes.join('|')})\\b`));
});

test('a start that is refused names the settings and not their values', async () => {
  const server = launch(START, {
    PATH: process.env.PATH,
    SMTP_URL: 'smtp://mizan:hidden#word@127.0.0.1',
    SESSION_SECRET: 'hidden',
  });

  expect(await server.ended).toBe(1);
  expect(server.output()).toContain('SMTP_URL is not a URL');
  expect(server.output()).not.toContain('hidden');
});

test('what a library hangs on an error, or on its cause, is not logged', () => {
  const cause = Object.assign(new Error('Invalid URL'), { input: 'smtp://mizan:hidden@mail' });
  const error = Object.assign(new Error('Failed', { cause }), { params: ['hidden'] });

  const logged = JSON.stringify(describeError(error));

  expect(logged).toContain('Invalid URL');
  expect(logged).not.toContain('hidden');
});
