import { createHmac } from 'node:crypto';

const signatures = {
  custom: ['X-Signature', 'hex'],
  salla: ['X-Salla-Signature', 'hex'],
  woocommerce: ['X-WC-Webhook-Signature', 'base64'],
};

export const sampleOrder = {
  externalRef: 'W-1042',
  customerName: 'Sample Buyer',
  items: [{ sku: 'TEA-250', qty: 2, price: 18.5 }],
  total: 37,
};

let serial = 0;

/** A website that the shop's owner has connected, to the owner's own branch unless told otherwise. */
export async function connectSite(shop, fields = {}) {
  const connection = await shop.post('/website-connections', {
    kind: 'custom',
    branchId: shop.branchId,
    ...fields,
  });
  const [header, encoding] = signatures[connection.kind];
  const pathOf = (topic) => `/webhooks/${topic}?connection=${connection.id}`;

  /** A string is sent as it is. */
  function send(topic, body, secret = connection.secret) {
    const text = typeof body === 'string' ? body : JSON.stringify(body);
    return shop.server.anonymous.post(pathOf(topic), text, {
      'Content-Type': 'application/json',
      [header]: createHmac('sha256', secret).update(text).digest(encoding),
    });
  }

  /** Answers with the order as the shop sees it. */
  async function deliver(body) {
    const { id } = await send('orders', body);
    return shop.get(`/orders/${id}`);
  }

  return {
    ...connection,
    pathOf,
    send,
    deliver,
    order: (changes = {}) => deliver({ ...sampleOrder, ...changes }),

    /** Answers with the message's thread. */
    async message(changes = {}) {
      const { threadId } = await send('messages', {
        externalRef: `M-${++serial}`,
        threadRef: 'T-1',
        customerName: 'مخبز الريف',
        body: 'هل يتوفر الشاي الأخضر؟',
        ...changes,
      });
      return shop.get(`/message-threads/${threadId}`);
    },

    collectReplies: (after = 0) => send('replies', { after }),
    lastDelivery: async () =>
      (await shop.get(`/website-connections/${connection.id}`)).lastDelivery,
  };
}

/** Issues the order's invoice as a sale paid by card. */
export function convert(member, order, fields = {}) {
  return member.post('/invoices', {
    status: 'issued',
    orderId: order.id,
    branchId: order.branchId,
    pricesIncludeVat: order.pricesIncludeVat,
    lines: order.lines.map(({ product, qty, price, discount }) => ({
      productId: product.id,
      qty,
      unitPrice: price,
      discount,
    })),
    payments: [{ method: 'card', amount: order.linesTotal }],
    ...fields,
  });
}
