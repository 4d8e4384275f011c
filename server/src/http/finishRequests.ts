import type { Server } from 'node:http';
import type { Streams } from '../changes/streams';

// As long as a phone waits for an answer.
const GRACE_MS = 20_000;
const SWEEP_MS = 50;

/** Takes no new connection, answers the requests under way, and ends the event streams. */
export async function finishRequests(server: Server, streams: Streams): Promise<void> {
  const closed = new Promise((resolve) => server.close(resolve));
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );

  // Repeated, since a request under way can still open a stream, or leave its connection idle.
  const sweep = setInterval(() => {
    streams.closeWhere(() => true);
    server.closeIdleConnections();
  }, SWEEP_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);

  await closed;
  clearInterval(sweep);
  clearTimeout(deadline);
}
