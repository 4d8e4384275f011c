import { riyals, units } from './amounts';
import { startServer } from './server';

let serial = 0;

/** A company with one branch, acting as its owner. Pass `server` to open a second one beside it. */
export async function openShop({ server = undefined, ...company } = {}) {
  server ??= await startServer();
  const newcomer = await server.signIn(`owner${++serial}@example.com`);
  const { token, profile } = await newcomer.post('/companies', {
    name: 'متجر النخلة',
    currency: 'SAR',
    branchName: 'الرئيسي',
    ...company,
  });
  return actAs(server, token, profile);
}

function actAs(server, token, { user, company }) {
  const client = server.withToken(token);
  const [branchId] = user.branchIds;

  const member = {
    ...client,
    server,
    user,
    company,
    branchId,

    addBranch: (name = 'فرع العليا') => client.post('/branches', { name }),

    /** Invites someone, and answers with the same shop as they see it. */
    async hire(role, fields = {}) {
      const email = `${role}${++serial}@example.com`;
      await client.post('/users', {
        email,
        displayName: `موظف ${serial}`,
        role,
        branchIds: [branchId],
        ...fields,
      });
      const signedIn = await server.signIn(email);
      return actAs(server, signedIn.token, signedIn.profile);
    },

    /** Costs 12 and sells for 20, unless told otherwise. */
    async addProduct({ stock = 0, ...fields } = {}) {
      const product = await client.post('/products', {
        sku: `TEA-${++serial}`,
        name: 'شاي',
        unit: 'علبة',
        cost: riyals(12),
        price: riyals(20),
        ...fields,
      });
      if (stock !== 0) await member.adjustStock(product, stock);
      return product;
    },

    adjustStock: (product, qty, fields = {}) =>
      client.post('/stock-adjustments', {
        productId: product.id,
        branchId,
        qty,
        reason: 'جرد',
        ...fields,
      }),

    addCustomer: (fields = {}) =>
      client.post('/parties', { kind: 'customer', name: 'مقهى الأصيل', ...fields }),
    addSupplier: (fields = {}) =>
      client.post('/parties', { kind: 'supplier', name: 'مؤسسة التموين', ...fields }),

    /** Issues a one-line invoice on credit. `customer: null` makes it a cash sale. */
    async sell({
      product = undefined,
      customer = undefined,
      qty = units(1),
      unitPrice = undefined,
      discount = 0,
      ...fields
    } = {}) {
      product ??= await member.addProduct({ stock: qty });
      if (customer === undefined) customer = await member.addCustomer();
      const line = { productId: product.id, qty, unitPrice: unitPrice ?? product.price, discount };
      return client.post('/invoices', {
        status: 'issued',
        branchId,
        partyId: customer?.id,
        lines: [line],
        ...fields,
      });
    },

    issueDraft: ({ id, partyId, payments, lines }, fields = {}) =>
      client.post('/invoices', {
        status: 'issued',
        id,
        branchId,
        partyId,
        payments,
        lines: lines.map(({ productId, qty, unitPrice, discount }) => ({
          productId,
          qty,
          unitPrice,
          discount,
        })),
        ...fields,
      }),

    /** Records a cash receipt, linked in full where an invoice is given. */
    collect: ({ invoice = undefined, customer = undefined, amount, ...fields }) =>
      client.post('/vouchers', {
        type: 'receipt',
        branchId,
        partyId: customer?.id ?? invoice.partyId,
        amount,
        method: 'cash',
        allocations: invoice ? [{ documentId: invoice.id, amount }] : [],
        ...fields,
      }),

    async stockOf(product, inBranch = branchId) {
      const { stock } = await client.get(`/products/${product.id}`);
      return stock.find((level) => level.branchId === inBranch)?.qty ?? 0;
    },

    balanceOf: async (party) => (await client.get(`/parties/${party.id}`)).balance,

    /** Debits less credits, straight from the journal. */
    accountBalance: (account) =>
      server.db.$client
        .prepare(
          `select coalesce(sum(amount), 0) from journal_lines join journal_entries
           on journal_entries.seq = entry_seq where company_id = ? and account = ?`,
        )
        .pluck()
        .get(company.id, account),

    notifications: async () => (await client.get('/notifications')).items,
  };
  return member;
}
