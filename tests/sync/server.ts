import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { createServer } from '../../server/src/createServer';
import { verifyCode } from '../../server/src/features/auth/signIn';
import { createCode } from '../../server/src/features/auth/signInCodes';
import { units } from '../support/amounts';
import { cleanUpAfterTest } from '../support/cleanUp';
import { openShop } from '../support/shop';

// Little enough that some of it runs out in most seeds.
export const OPENING_STOCK = units(7);

/** Made once. Every seed starts from a copy of its database. */
export async function prepareCompany() {
  const shop = await openShop();
  const branchIds = [shop.branchId, (await shop.addBranch()).id];
  const products = [await shop.addProduct(), await shop.addProduct()];
  for (const product of products)
    for (const branchId of branchIds) await shop.adjustStock(product, OPENING_STOCK, { branchId });

  return {
    owner: shop.user,
    ownerToken: shop.token,
    employees: [(await shop.hire('manager', { branchIds })).user, (await shop.hire('staff')).user],
    customerId: (await shop.addCustomer()).id,
    productIds: products.map(({ id }) => id),
    branchIds,
    parts: shop.server.services,
    disk: shop.server.db.$client.serialize(),
  };
}

/** The real server over HTTP. A restart keeps nothing but what its database holds. */
export async function startRestartableServer({ parts, disk }) {
  const boot = (bytes) =>
    createServer({ ...parts, db: drizzle({ client: new Sqlite(bytes), casing: 'snake_case' }) });
  let running = boot(disk);
  const sqlite = () => running.services.db.$client;

  const listener = http.createServer((request, response) => running.app(request, response));
  listener.keepAliveTimeout = 0;
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const agent = new http.Agent({ keepAlive: true });
  const address = { host: '127.0.0.1', port: listener.address().port, agent };
  cleanUpAfterTest(() => {
    agent.destroy();
    listener.close();
    sqlite().close();
  });

  return {
    now: parts.clock,
    db: () => running.services.db,
    rows: (sql, ...params) => sqlite().prepare(sql).all(params),
    signIn: ({ email }) =>
      verifyCode(running.services, { email, code: createCode(running.services, email) }),

    async answer({ path, method, headers, body }) {
      const sent = http.request({ ...address, path, method, headers }).end(body);
      const [response] = await once(sent, 'response');
      return { status: response.statusCode, body: await json(response) };
    },

    restart() {
      const bytes = sqlite().serialize();
      sqlite().close();
      running = boot(bytes);
    },
  };
}
