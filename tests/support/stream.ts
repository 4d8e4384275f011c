import { once } from 'node:events';
import { get } from 'node:http';
import { createInterface } from 'node:readline';

/** Opens a member's event stream. `next` answers with undefined once the server has closed it. */
export async function openStream(member, headers = {}) {
  const request = get(`${member.server.url}/stream`, {
    headers: { Authorization: `Bearer ${member.token}`, ...headers },
  });
  const [response] = await once(request, 'response');
  const lines = createInterface({ input: response })[Symbol.asyncIterator]();

  const stream = {
    status: response.statusCode,
    lastEventId: undefined,
    async next(event) {
      for (let line = await lines.next(); !line.done; line = await lines.next()) {
        if (line.value.startsWith('id: ')) stream.lastEventId = line.value.slice('id: '.length);
        if (line.value === `event: ${event}`) {
          return JSON.parse((await lines.next()).value.slice('data: '.length));
        }
      }
    },
  };
  return stream;
}
