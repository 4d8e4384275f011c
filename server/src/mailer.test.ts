import { startServer } from '@mizan/tests/server';
import { startSmtp } from '@mizan/tests/smtp';
import { createSmtpMailer, mustEncrypt } from './mailer';

const FROM = 'mizan@example.com';
const email = 'someone@example.com';

test('the code that arrives over SMTP signs the user in', async () => {
  const smtp = await startSmtp();
  const { anonymous } = await startServer({ mailer: createSmtpMailer(smtp.url, FROM) });

  await anonymous.post('/auth/request-code', { email });
  const [code] = smtp.codes;

  expect(await anonymous.post('/auth/verify-code', { email, code })).toHaveProperty('token');
});

test('a mail server that never answers is given up on', async () => {
  const smtp = await startSmtp();
  smtp.mood = 'silent';

  const sent = createSmtpMailer(smtp.url, FROM, 200).send({ to: email, subject: '', text: '' });

  await expect(sent).rejects.toThrow(/too long|timeout|never received/);
});

test.each([
  ['smtp://mizan:password@mail.example.com:587', true],
  ['smtp://mizan:password@127.0.0.1', false],
  ['smtp://relay.example.com', false],
])('that %s must be encrypted is %s', (url, expected) => {
  expect(mustEncrypt(url)).toBe(expected);
});
