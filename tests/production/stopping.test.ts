import { once } from 'node:events';
import { request } from 'node:http';
import { startProduction } from '../support/production';
import { openShop } from '../support/shop';
import { openStream } from '../support/stream';

/** A write that the server has begun to read. Its body follows when the answer is asked for. */
async function beginWrite({ server, token }, path, body) {
  const sent = request(server.url + path, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(sent, 'continue');
  return async () => {
    const [response] = await once(sent.end(JSON.stringify(body)), 'response');
    return response.resume().statusCode;
  };
}

test('SIGTERM to `npm start` closes the streams, finishes the requests and exits cleanly', async () => {
  const server = await startProduction({ command: 'exec npm start' });
  const shop = await openShop({ server });
  const stream = await openStream(shop);
  const finishWrite = await beginWrite(shop, '/parties', { kind: 'customer', name: 'مقهى' });

  const exitCode = server.process.stop('SIGTERM');

  expect(await stream.next('notification')).toBeUndefined();
  expect(await finishWrite()).toBe(201);
  expect(await exitCode).toBe(0);
});
