import { startServer } from '@mizan/tests/server';
import { startSmtp } from '@mizan/tests/smtp';
import { createSmtpMailer, encryptionFor } from './mailer';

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

test('a relay on loopback gets its mail under a certificate of its own making', async () => {
  // smtp-server warns that its built-in certificate is not to be trusted, which is the point.
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const smtp = await startSmtp({ disabledCommands: [] });

  await createSmtpMailer(smtp.url, FROM).send({ to: email, subject: '', text: 'رمز دخولك 123456' });

  expect(smtp.codes).toEqual(['123456']);
});

test.each([
  ['smtp://mizan:password@mail.example.com:587', { requireTLS: true }],
  ['smtp://mizan:password@127.0.0.1.example.com', { requireTLS: true }],
  ['smtp://relay.example.com', {}],
])('%s has its certificate checked, and gets a password only over TLS', (url, expected) => {
  expect(encryptionFor(url)).toEqual(expected);
});
