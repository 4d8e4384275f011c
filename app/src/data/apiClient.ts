import { isRefusalCode, Refusal, type RefusalBody } from '@mizan/domain/refusals';
import type { Device } from '../device/Device';

export type QueryParams = Record<string, string | undefined>;

export interface Write {
  method: 'POST' | 'PATCH' | 'DELETE';
  path: string;
  body?: object;
  idempotencyKey?: string;
}

export interface ApiClient {
  get<Answer>(path: string, query?: QueryParams): Promise<Answer>;
  write<Answer>(write: Write): Promise<Answer>;
}

/** No answer came from our server, so a write may or may not have been made. */
export class Unreachable extends Error {}

interface ClientOptions {
  token?: string;
  /** Ends every request, as signing out does. */
  signal?: AbortSignal;
  onReachable?(isReachable: boolean): void;
  onTokenRefused?(): void;
}

// fetch has no timeout of its own on iOS.
const TIMEOUT_MS = 20_000;

export function createApiClient(
  device: Pick<Device, 'fetch' | 'serverUrl'>,
  options: ClientOptions = {},
): ApiClient {
  const { token, signal, onReachable, onTokenRefused } = options;

  async function exchange<Answer>(path: string, init: RequestInit): Promise<Answer> {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const timer = setTimeout(abort, TIMEOUT_MS);
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();

    try {
      const headers = { ...init.headers, ...(token && { Authorization: `Bearer ${token}` }) };
      const response = await device.fetch(device.serverUrl + path, {
        ...init,
        headers,
        signal: controller.signal,
      });
      return await readAnswer<Answer>(response);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  }

  async function request<Answer>(path: string, init: RequestInit): Promise<Answer> {
    try {
      const answer = await exchange<Answer>(path, init);
      onReachable?.(true);
      return answer;
    } catch (error) {
      if (!signal?.aborted) onReachable?.(error instanceof Refusal);
      if (!(error instanceof Refusal))
        throw new Unreachable('The server did not answer', { cause: error });
      if (error.code === 'signedOut') onTokenRefused?.();
      throw error;
    }
  }

  return {
    get: (path, query = {}) => request(path + toQueryString(query), {}),
    write: ({ method, path, body = {}, idempotencyKey }) =>
      request(path, {
        method,
        body: JSON.stringify(body),
        headers: {
          'Content-Type': 'application/json',
          ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
        },
      }),
  };
}

// Anything but our own JSON came from a proxy or a Wi-Fi sign-in page, and refuses nothing.
async function readAnswer<Answer>(response: Response): Promise<Answer> {
  if (response.ok) return response.json();
  const { error }: Partial<RefusalBody> = await response.json();
  if (!error || !isRefusalCode(error.code))
    throw new Error(`Unknown answer with status ${response.status}`);
  throw new Refusal(error.code, error.fields);
}

function toQueryString(query: QueryParams): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value ? [`${name}=${encodeURIComponent(value)}`] : [],
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}
