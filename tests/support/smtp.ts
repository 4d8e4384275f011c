import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { cleanUpAfterTest } from './cleanUp';

/** A mail server on loopback that keeps each sign-in code. `mood` makes it misbehave. */
export async function startSmtp(options = {}) {
  const password = 'a-password-for-mail';
  const inbox = { codes: [], password, url: '', mood: 'working' };

  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    ...options,
    onConnect(_session, done) {
      if (inbox.mood !== 'silent') done(inbox.mood === 'down' ? new Error('Down') : null);
    },
    onAuth(login, _session, done) {
      if (inbox.mood === 'quotesLogin') done(new Error(`${login.password} is wrong`));
      else done(null, { user: login.username });
    },
    async onData(stream, _session, done) {
      const [, body] = (await text(stream)).split('\r\n\r\n');
      const code = /\d{6}/.exec(Buffer.from(body, 'base64').toString())?.[0];
      if (code) inbox.codes.push(code);
      done(inbox.mood === 'quotesMessage' ? new Error(`${code} looks like spam`) : null);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  cleanUpAfterTest(() => new Promise((resolve) => smtp.close(resolve)));

  inbox.url = `smtp://mizan:${password}@127.0.0.1:${smtp.server.address().port}`;
  return inbox;
}
