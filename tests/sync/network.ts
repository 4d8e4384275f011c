import { settle } from './phone';

const BAD_GATEWAY = { status: 502, body: {} };
const TOO_MANY_REQUESTS = { status: 429, body: { error: { code: 'tooManyRequests' } } };

async function reachServer({ server, salesAtCursor, tally, refused }, request) {
  const answer = await server.answer(request);
  if (request.method !== 'GET' && answer.status >= 400) refused.push(request);
  if (answer.body.status === 'draft') tally.get(answer.body.id).draftLabels.add(answer.body.note);
  if (answer.body.cursor) {
    const sales = server.rows('select id from documents where number is not null');
    salesAtCursor.set(answer.body.cursor, new Set(sales.map(({ id }) => id)));
  }
  return answer;
}

async function arrives(world, request) {
  request.reply(request.answer ?? (await reachServer(world, request)));
}

const mishaps = {
  requestLost: (_world, request) => request.fail(),
  rateLimited: (_world, request) => request.reply(TOO_MANY_REQUESTS),

  async answerLost(world, request) {
    await arrives(world, { ...request, reply: request.fail });
  },
  async proxyGivesUp(world, request) {
    await arrives(world, { ...request, reply: () => request.reply(BAD_GATEWAY) });
  },
  async answerDelayed(world, request, phone) {
    const reply = (answer) => phone.inFlight.push({ ...request, answer });
    await arrives(world, { ...request, reply });
  },
  requestDelayed(world, request) {
    world.strays.push(request);
    request.fail();
  },
  async duplicated(world, request) {
    await deliverStray(world, request);
    await arrives(world, request);
  },
  async duplicatedLater(world, request) {
    world.strays.push(request);
    await arrives(world, request);
  },
  async serverDiesAfterCommit(world, request) {
    await mishaps.answerLost(world, request);
    world.server.restart();
  },
  async appDiesOnTheAnswer(world, request, phone) {
    phone.killAfter(world.random.between(0, 8));
    await arrives(world, request);
    await settle();
    await phone.restart();
  },
};

/** Moves up to `count` of a phone's requests on. Each goes wrong with the chance `risk`. */
export async function carry(world, phone, { count, risk }) {
  for (let done = 0; done < count && phone.inFlight.length > 0; done++) {
    const request = phone.inFlight.shift();
    // Writes are where the harm is, so more of them go wrong.
    const goesWrong = world.random.chance(request.method === 'GET' ? risk / 3 : risk);
    const mishap = goesWrong && world.random.pick(Object.keys(mishaps));
    world.story.push(`  ${request.method} ${request.path.split('?')[0]} ${mishap || 'arrives'}`);
    if (request.isAbandoned()) world.strays.push(request);
    else await (mishap ? mishaps[mishap] : arrives)(world, request, phone);
    await settle();
  }
}

/** A request that no phone waits for reaches the server. */
export async function deliverStray(world, request) {
  if (request.method !== 'GET') await reachServer(world, request);
}
