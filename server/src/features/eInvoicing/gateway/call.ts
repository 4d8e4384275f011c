import type { Logger } from 'pino';
import type { Credentials } from '../parts';

export interface Connection {
  url: string;
  fetch: typeof fetch;
  log: Logger;
  timeoutMs?: number;
}

export interface Call {
  method?: 'POST' | 'PATCH';
  path: string;
  as?: Credentials;
  headers?: Record<string, string>;
  body: object;
}

export interface Reply {
  /** Undefined when no whole answer came. */
  status: number | undefined;
  text: string;
}

const TIMEOUT_MS = 30_000;

export async function call(connection: Connection, request: Call): Promise<Reply> {
  const { url, fetch, log, timeoutMs = TIMEOUT_MS } = connection;
  const { method = 'POST', path, as, headers, body } = request;
  try {
    const response = await fetch(url.replace(/\/$/, '') + path, {
      method,
      headers: {
        Accept: 'application/json',
        'Accept-Language': 'ar',
        'Accept-Version': 'V2',
        'Content-Type': 'application/json',
        ...(as && { Authorization: `Basic ${btoa(`${as.token}:${as.secret}`)}` }),
        ...headers,
      },
      body: JSON.stringify(body),
      // Here 303 is an answer, and not somewhere to go.
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.status >= 400) {
      log.warn({ path, status: response.status }, 'the tax gateway refused');
    }
    return { status: response.status, text: await response.text() };
  } catch (error) {
    log.warn({ path, err: error }, 'the tax gateway did not answer');
    return { status: undefined, text: '' };
  }
}
