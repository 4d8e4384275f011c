import { startServer } from '@mizan/tests/server';
import { openShop } from '@mizan/tests/shop';
import { decodeJwt } from 'jose';
import { pino } from 'pino';

const email = 'someone@example.com';
const requestCode = (server, to = email) =>
  server.anonymous.post('/auth/request-code', { email: to });
const enterCode = (server, code = server.codeFor(email)) =>
  server.anonymous.post('/auth/verify-code', { email, code });

async function guessWrongly(server, times) {
  const wrongCode = server.codeFor(email) === '000000' ? '000001' : '000000';
  for (let guess = 0; guess < times; guess++) {
    await expect(enterCode(server, wrongCode)).rejects.toMatchObject({ code: 'wrongCode' });
  }
}

async function serverWithCode() {
  const server = await startServer();
  await requestCode(server);
  return server;
}

test('the emailed code signs a newcomer in, with no company yet', async () => {
  const server = await serverWithCode();

  expect(await enterCode(server)).toEqual({ token: expect.any(String), profile: null });
});

test('the code can be typed in Arabic-Indic digits', async () => {
  const server = await serverWithCode();
  const typed = server.codeFor(email).replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

  expect(await enterCode(server, typed)).toHaveProperty('token');
});

test('the stored hash is of no use without the session secret', async () => {
  const server = await serverWithCode();
  const withAnotherSecret = await startServer({ db: server.db, sessionSecret: 'another secret' });

  await expect(enterCode(withAnotherSecret, server.codeFor(email))).rejects.toMatchObject({
    code: 'wrongCode',
  });
});

test('a code works once', async () => {
  const server = await serverWithCode();
  await enterCode(server);

  await expect(enterCode(server)).rejects.toMatchObject({ status: 401 });
});

test('a code expires after ten minutes', async () => {
  const server = await serverWithCode();

  server.setTime('2027-03-10T09:10:00Z');

  await expect(enterCode(server)).rejects.toMatchObject({ code: 'wrongCode' });
});

test('the fifth attempt still counts', async () => {
  const server = await serverWithCode();
  await guessWrongly(server, 4);

  expect(await enterCode(server)).toHaveProperty('token');
});

test('five wrong attempts spend the code', async () => {
  const server = await serverWithCode();
  await guessWrongly(server, 5);

  await expect(enterCode(server)).rejects.toMatchObject({ code: 'wrongCode' });
});

test('new codes give no more than ten guesses an hour', async () => {
  const server = await serverWithCode();
  await guessWrongly(server, 5);
  await requestCode(server);
  await guessWrongly(server, 5);
  await requestCode(server);

  await expect(enterCode(server)).rejects.toMatchObject({ status: 429 });
});

test('a sixth code for one email is refused, in any letter case', async () => {
  const server = await startServer();
  for (let request = 0; request < 5; request++) await requestCode(server);

  await expect(requestCode(server, email.toUpperCase())).rejects.toMatchObject({ status: 429 });
});

test('one address gets no more than 300 codes', async () => {
  const server = await startServer();
  for (let person = 0; person < 300; person++) {
    await requestCode(server, `person${person}@example.com`);
  }

  await expect(requestCode(server)).rejects.toMatchObject({ status: 429 });
});

test('a mail outage is named as the cause', async () => {
  const server = await startServer({
    mailer: { send: () => Promise.reject(new Error('down')) },
    log: pino({ level: 'silent' }),
  });

  await expect(requestCode(server)).rejects.toMatchObject({ code: 'mailUnavailable' });
});

test("the token carries the user's company, role and branches", async () => {
  const shop = await openShop();

  expect(decodeJwt(shop.token)).toMatchObject({
    sub: shop.user.id,
    companyId: shop.company.id,
    role: 'owner',
    branchIds: [shop.branchId],
  });
});

test('signing out ends the token', async () => {
  const shop = await openShop();

  await shop.post('/auth/sign-out');

  await expect(shop.get('/branches')).rejects.toMatchObject({ status: 401 });
});
