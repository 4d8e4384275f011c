import { newId } from '../../app/src/data/ids';
import { searchParties } from '../../app/src/data/replica/parties';
import { listUnpaid } from '../../app/src/data/replica/unpaidDocuments';
import { riyals, units } from '../support/amounts';

const PRICE = riyals(20);
const PRICE_WITH_VAT = riyals(23);

// Every save has its own label, so the server's copy says which one it came from.
const nextLabel = (world) => `version ${++world.saves}`;

function pickBranch({ random, company }, phone) {
  const { role, branchIds } = phone.user();
  return random.pick(role === 'owner' ? company.branchIds : branchIds);
}

async function pickCustomer({ random, company }, phone) {
  const found = await searchParties(phone.workspace(), 'customer', { search: '', limit: 50 });
  return random.pick([company.customerId, ...found.map(({ id }) => id)]);
}

/** What each editor would submit, from what its phone shows. Given an id, it is an edit. */
export const compose = {
  async invoice(world, phone, id = newId()) {
    const { random, company } = world;
    const counts = Array.from({ length: random.between(1, 2) }, () => random.between(1, 3));
    const amount = counts.reduce((sum, count) => sum + count * PRICE_WITH_VAT, 0);
    const partyId = random.chance(0.6) ? await pickCustomer(world, phone) : null;
    const paid = partyId ? random.pick([0, 0, riyals(10)]) : amount;
    const body = {
      id,
      status: random.chance(0.2) ? 'draft' : 'issued',
      branchId: pickBranch(world, phone),
      partyId,
      lines: counts.map((count) => ({
        productId: random.pick(company.productIds),
        qty: units(count),
        unitPrice: PRICE,
      })),
      payments: paid > 0 ? [{ method: 'cash', amount: paid }] : [],
      note: nextLabel(world),
    };
    return { kind: 'invoice', body, title: '', amount };
  },

  async voucher(world, phone, id = newId()) {
    const partyId = await pickCustomer(world, phone);
    const { debts } = await listUnpaid(phone.workspace(), { partyId, timeZone: 'Asia/Riyadh' });
    const [debt] = debts;
    const amount = debt?.remaining ?? riyals(5);
    const body = {
      id,
      type: 'receipt',
      branchId: pickBranch(world, phone),
      partyId,
      amount,
      method: 'cash',
      allocations: debt ? [{ documentId: debt.id, amount }] : [],
      note: nextLabel(world),
    };
    return { kind: 'voucher', body, title: '', amount };
  },

  async expense(world, phone, id = newId()) {
    const amount = riyals(world.random.between(1, 90));
    const branchId = pickBranch(world, phone);
    const body = {
      id,
      branchId,
      category: 'نثريات',
      method: 'cash',
      amount,
      note: nextLabel(world),
    };
    return { kind: 'expense', body, title: '', amount };
  },

  async party(world, _phone, id = newId()) {
    const body = { id, kind: 'customer', name: nextLabel(world) };
    return { kind: 'party', body, title: '', amount: null };
  },
};
