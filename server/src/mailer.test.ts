import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { cleanUpAfterTest } from '@mizan/tests/cleanUp';
import { startServer } from '@mizan/tests/server';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from './mailer';

test('the code that arrives over SMTP signs the user in', async () => {
  let message;
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, done) {
      message = await text(stream);
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  cleanUpAfterTest(() => new Promise((resolve) => smtp.close(resolve)));
  const mailer = createSmtpMailer(
    `smtp://127.0.0.1:${smtp.server.address().port}`,
    'mizan@example.com',
  );
  const { anonymous } = await startServer({ mailer });
  const email = 'someone@example.com';

  await anonymous.post('/auth/request-code', { email });
  const [code] = /\d{6}/.exec(Buffer.from(message.split('\r\n\r\n')[1], 'base64').toString());

  expect(await anonymous.post('/auth/verify-code', { email, code })).toHaveProperty('token');
});
