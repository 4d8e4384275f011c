import { createHmac, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { stringify } from 'node:querystring';
import { format } from 'node:util';
import { unzipSync } from 'fflate';

/**
 * Sends with the sender's `token`, or signed with a website's `secret`. Plain HTTP on a kept
 * connection, since these tests send thousands of requests.
 */
export async function send(server, { token, secret }, { method, path, id, query, body, headers }) {
  const bytes = Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body) ?? '');
  const url = `${server.url}${path.replace(':id', encode(id))}?${stringify(query, '&', '=', { encodeURIComponent: encode })}`;
  const sent = httpRequest(url, {
    method,
    headers: {
      'Content-Type': 'application/json',
      'Content-Length': bytes.length,
      'Idempotency-Key': randomUUID(),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(secret && { 'X-Signature': createHmac('sha256', secret).update(bytes).digest('hex') }),
      ...headers,
    },
  });
  const [response] = await once(sent.end(bytes), 'response');
  return {
    status: response.statusCode,
    ok: response.statusCode < 300,
    text: await textOf(response),
  };
}

const encode = (value) => encodeURIComponent(format(value).toWellFormed());

/** An event stream is read up to its first heartbeat, and an archive is unpacked. */
async function textOf(response) {
  const type = response.headers['content-type'];
  const chunks = [];
  for await (const chunk of response) {
    chunks.push(chunk);
    if (type === 'text/event-stream' && chunk.includes('event: heartbeat')) break;
  }
  const bytes = Buffer.concat(chunks);
  const files = /zip|spreadsheet/.test(type) ? Object.values(unzipSync(bytes)) : [bytes];
  return Buffer.concat(files).toString();
}
