import { startProduction } from '../support/production';

/** Whether two callers that name different addresses draw on one allowance. */
async function shareAnAllowance(server) {
  async function leftFor(forwardedFor) {
    const sent = server.withToken().request('post', '/auth/verify-code');
    const { headers } = await sent.set('X-Forwarded-For', forwardedFor).send({});
    return JSON.parse(headers['x-ratelimit-remaining']);
  }
  return (await leftFor('192.0.2.1')) > (await leftFor('192.0.2.2'));
}

test('by default a caller cannot escape a rate limit by naming another address', async () => {
  expect(await shareAnAllowance(await startProduction())).toBe(true);
});

test('behind a trusted proxy each caller has an allowance of its own', async () => {
  expect(await shareAnAllowance(await startProduction({ TRUST_PROXY: 'loopback' }))).toBe(false);
});
