import { isRefusalCode, Refusal, type RefusalBody } from '@mizan/domain/refusals';
import type { Device } from '../device/Device';
import type { Bytes, FileContent } from '../device/Files';

export type QueryParams = Record<string, string | undefined>;
type Payload = Omit<FileContent, 'name'>;

export interface Write {
  method: 'POST' | 'PATCH' | 'DELETE';
  path: string;
  body?: object;
  idempotencyKey?: string;
  /** Counts from 1 under the key. Once the server refuses one, it refuses that and earlier ones for good. */
  attempt?: number;
}

export interface ApiClient {
  get<Answer>(path: string, query?: QueryParams): Promise<Answer>;
  write<Answer>(write: Write): Promise<Answer>;
  download(path: string, query?: QueryParams): Promise<Payload>;
  /** Takes as long as it needs, while parts keep coming. */
  downloadInParts(path: string, onPart: (bytes: Bytes) => void): Promise<void>;
  /** Posts a file as the body, under its media type. */
  upload<Answer>(path: string, file: Payload, query?: QueryParams): Promise<Answer>;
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

interface Exchange<Answer> extends RequestInit {
  path: string;
  timeout: number;
  read(response: Response, restartTimer: () => void): Promise<Answer>;
}

// fetch has no timeout of its own on iOS.
const TIMEOUT_MS = 20_000;
const FILE_TIMEOUT_MS = 300_000;
const BROKEN_RULE = [409, 422];

export function createApiClient(
  device: Pick<Device, 'fetch' | 'serverUrl'>,
  options: ClientOptions = {},
): ApiClient {
  const { token, signal, onReachable, onTokenRefused } = options;

  async function exchange<Answer>({
    path,
    timeout,
    read,
    ...init
  }: Exchange<Answer>): Promise<Answer> {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    let timer = setTimeout(abort, timeout);
    const restartTimer = (): void => {
      clearTimeout(timer);
      timer = setTimeout(abort, timeout);
    };
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();

    try {
      const headers = { ...init.headers, ...(token && { Authorization: `Bearer ${token}` }) };
      const response = await device.fetch(device.serverUrl + path, {
        ...init,
        headers,
        signal: controller.signal,
      });
      // On Android, reading a body that was cut off never ends, even after an abort.
      const aborted = new Promise<never>((_resolve, reject) => {
        controller.signal.addEventListener('abort', reject);
        if (controller.signal.aborted) reject();
      });
      if (!response.ok) throw await Promise.race([readRefusal(response), aborted]);
      return await Promise.race([read(response, restartTimer), aborted]);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  }

  async function request<Answer>(details: Exchange<Answer>): Promise<Answer> {
    try {
      const answer = await exchange(details);
      // An answer that arrives after signing out must not refill the replica.
      if (signal?.aborted) throw new Unreachable();
      onReachable?.(true);
      return answer;
    } catch (error) {
      if (signal?.aborted) throw new Unreachable('The session has ended');
      onReachable?.(error instanceof Refusal);
      if (!(error instanceof Refusal)) {
        throw new Unreachable('The server did not answer', { cause: error });
      }
      if (error.code === 'signedOut') onTokenRefused?.();
      throw error;
    }
  }

  return {
    get: (path, query) =>
      request({
        path: withQuery(path, query),
        timeout: TIMEOUT_MS,
        read: (response) => response.json(),
      }),
    write: ({ method, path, body = {}, idempotencyKey, attempt }) =>
      request({
        method,
        path,
        body: JSON.stringify(body),
        headers: {
          'Content-Type': 'application/json',
          ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
          ...(attempt && { 'Idempotency-Attempt': String(attempt) }),
        },
        timeout: TIMEOUT_MS,
        read: (response) => response.json(),
      }),
    download: (path, query) =>
      request({ path: withQuery(path, query), timeout: FILE_TIMEOUT_MS, read: readFile }),
    downloadInParts: (path, onPart) =>
      request({
        path,
        timeout: FILE_TIMEOUT_MS,
        read: (response, restartTimer) =>
          readParts(response, (bytes) => {
            restartTimer();
            onPart(bytes);
          }),
      }),
    upload: (path, { mediaType, bytes }, query) =>
      request({
        method: 'POST',
        path: withQuery(path, query),
        body: bytes,
        headers: { 'Content-Type': mediaType },
        timeout: FILE_TIMEOUT_MS,
        read: (response) => response.json(),
      }),
  };
}

async function readFile(response: Response): Promise<Payload> {
  const [mediaType = ''] = (response.headers.get('Content-Type') ?? '').split(';');
  return { mediaType, bytes: new Uint8Array(await response.arrayBuffer()) };
}

async function readParts({ body }: Response, onPart: (bytes: Bytes) => void): Promise<void> {
  if (!body) throw new Error('The answer has no body');
  const reader = body.getReader();
  for (let part = await reader.read(); !part.done; part = await reader.read()) onPart(part.value);
}

async function readRefusal(response: Response): Promise<Error> {
  const { error }: Partial<RefusalBody> = await response.json().catch(() => ({}));
  if (error && isRefusalCode(error.code)) return new Refusal(error.code, error.fields);
  // A proxy's size limit or a newer server's rule, taken for no answer, would block the queue for good.
  if (response.status === 413) return new Refusal('bodyTooLarge');
  if (error?.code && BROKEN_RULE.includes(response.status)) return new Refusal('invalidInput');
  // Anything else came from a proxy or a Wi-Fi sign-in page, and refuses nothing.
  return new Error(`Unknown answer with status ${response.status}`);
}

function withQuery(path: string, query: QueryParams = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value ? [`${name}=${encodeURIComponent(value)}`] : [],
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}
