import { limits } from '@mizan/domain/limits';
import { Refusal } from '@mizan/domain/refusals';
import type { Response } from 'express';
import type { Stream, Streams } from '../../changes/streams';

// A phone cannot see a dead connection, so it reconnects when these stop coming.
const HEARTBEAT_MS = 20_000;

export function openStream(
  streams: Streams,
  listener: Omit<Stream, 'send' | 'close'>,
  response: Response,
): Stream {
  if (streams.countOf(listener.userId) >= limits.streamsPerUser) {
    throw new Refusal('tooManyRequests');
  }

  const heartbeat = setInterval(() => stream.send('heartbeat', {}), HEARTBEAT_MS);
  const stream: Stream = {
    ...listener,
    send(event, data, id) {
      const idLine = id === undefined ? '' : `id: ${id}\n`;
      response.write(`${idLine}event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
    },
    close() {
      clearInterval(heartbeat);
      streams.remove(stream);
      response.end();
    },
  };

  response.writeHead(200, {
    'Content-Type': 'text/event-stream',
    'Cache-Control': 'no-store, no-transform',
    'X-Accel-Buffering': 'no',
  });
  response.on('close', stream.close);
  streams.add(stream);
  return stream;
}
