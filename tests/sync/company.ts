import { openDatabase } from '../../server/src/db/database';
import { riyals, units } from '../support/amounts';
import { startRestartableServer } from './server';

// Little enough that some of it runs out.
export const OPENING_STOCK = units(7);
/** Delivered once the phones have finished. */
export const RESTOCK = units(100);

/** Made once. Every seed starts from a copy of its database. */
export async function prepareCompany() {
  const server = await startRestartableServer(openDatabase(':memory:').$client.serialize());
  const newcomer = await server.signIn({ email: 'owner@example.com' });
  const shop = { name: 'متجر النخلة', currency: 'SAR', branchName: 'الرئيسي' };
  const { token, profile } = await server.write(newcomer.token, 'POST', '/companies', shop);
  const add = (path, body) => server.write(token, 'POST', path, body);
  const hire = (role, branchIds) =>
    add('/users', { email: `${role}@example.com`, displayName: role, role, branchIds });

  const branchIds = [profile.branches[0].id, (await add('/branches', { name: 'فرع العليا' })).id];
  const productIds = [];
  for (const sku of ['TEA', 'COFFEE']) {
    const { id } = await add('/products', {
      sku,
      name: sku,
      unit: 'علبة',
      cost: riyals(12),
      price: riyals(20),
    });
    productIds.push(id);
    for (const branchId of branchIds) {
      await add('/stock-adjustments', {
        productId: id,
        branchId,
        qty: OPENING_STOCK,
        reason: 'جرد',
      });
    }
  }

  const company = {
    owner: profile.user,
    ownerToken: token,
    employees: [await hire('manager', branchIds), await hire('staff', branchIds.slice(0, 1))],
    customerId: (await add('/parties', { kind: 'customer', name: 'مقهى الأصيل' })).id,
    productIds,
    branchIds,
    disk: server.db().$client.serialize(),
  };
  server.stop();
  return company;
}
