import { setTimeout } from 'node:timers/promises';
import { createTransport } from 'nodemailer';

interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

interface SmtpError extends Error {
  code?: string;
  response?: string;
  responseCode?: number;
}

// Shorter than the phone waits, so that the user is told why no code came.
const TIMEOUT_MS = 15_000;

export function createSmtpMailer(url: string, from: string, timeoutMs = TIMEOUT_MS): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
    ...(mustEncrypt(url) && { requireTLS: true }),
  });

  // nodemailer's timeouts are for each step, and a slow server can use up all of them in turn.
  async function giveUp(): Promise<never> {
    await setTimeout(timeoutMs, undefined, { ref: false });
    throw new Error('The mail server took too long');
  }

  return {
    async send({ to, ...mail }) {
      // As plain text, `to` would be read as a list of addresses.
      const sent = transport.sendMail({ ...mail, from, to: { name: '', address: to } });
      await Promise.race([sent.catch(throwWithoutReply), giveUp()]);
    },
  };
}

/** Left alone, nodemailer sends its password in the clear to a server that offers no STARTTLS. */
export function mustEncrypt(url: string): boolean {
  const { password, hostname } = new URL(url);
  return password !== '' && !['localhost', '127.0.0.1', '[::1]'].includes(hostname);
}

/** A mail server's reply can quote the login or the message, and this error will be logged. */
function throwWithoutReply(error: SmtpError): never {
  const { response, responseCode = 'no status', code } = error;
  throw response ? new Error(`The mail server refused with ${responseCode} (${code})`) : error;
}
