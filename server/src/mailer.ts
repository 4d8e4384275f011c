import { setTimeout } from 'node:timers/promises';
import type { ConnectionOptions } from 'node:tls';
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

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;

export function createSmtpMailer(url: string, from: string, timeoutMs = TIMEOUT_MS): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
    ...encryptionFor(url),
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

export function encryptionFor(url: string): { requireTLS?: boolean; tls?: ConnectionOptions } {
  const { password, hostname } = new URL(url);
  // This mail never leaves the machine, and no authority signs a certificate for its address.
  if (LOOPBACK.test(hostname)) return { tls: { rejectUnauthorized: false } };
  // Left alone, nodemailer sends its password in the clear to a server that offers no STARTTLS.
  return password ? { requireTLS: true } : {};
}

/** A mail server's reply can quote the login or the message, and this error will be logged. */
function throwWithoutReply(error: SmtpError): never {
  const { response, responseCode = 'no status', code } = error;
  throw response ? new Error(`The mail server refused with ${responseCode} (${code})`) : error;
}
