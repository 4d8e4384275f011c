import { cleanUpAfterTest } from './cleanUp';
import { startServer } from './server';
import { openShop } from './shop';
import { requireUnsandboxed } from './unsandboxed';

const { pino } = requireUnsandboxed('pino');
const { PORTAL_CODE } = requireUnsandboxed('./dev/zatca/createAuthority');
const { inspectXml } = requireUnsandboxed('./dev/zatca/inspectXml');
const { startStandInGateway } = requireUnsandboxed('./dev/zatca/startStandInGateway');
const { tendEInvoicing } = requireUnsandboxed('./server/src/features/eInvoicing/tendEInvoicing');

export const MINUTES = 60_000;
export const HOURS = 60 * MINUTES;
export const DAYS = 24 * HOURS;

export const address = {
  street: 'طريق الملك فهد',
  buildingNumber: '2322',
  district: 'العليا',
  city: 'الرياض',
  postcode: '12211',
};
export const taxDetails = {
  vatNumber: '300000000000003',
  registrationNumber: '1010203040',
  address,
};
export const BUYER_VAT_NUMBER = '310000000000003';

/** A VAT-registered shop, on a server that talks to a stand-in gateway. It has not joined yet. */
export async function openRegisteredShop({ connection = {}, ...parts } = {}) {
  const gateway = await startStandInGateway(() => server.now());
  const connect = (changes = {}, keySecret = undefined) =>
    gateway.connect(
      {
        fetch: globalThis.nodeFetch,
        log: pino({ level: 'silent' }),
        ...connection,
        ...changes,
      },
      keySecret,
    );
  const server = await startServer({ eInvoicing: connect(), ...parts });
  const shop = await openShop({ server });
  await shop.patch('/company', taxDetails);

  const settle = () => tendEInvoicing(server.services);
  cleanUpAfterTest(() => settle().finally(gateway.close));

  return {
    ...shop,
    gateway,
    connect,
    /** Waits for whatever is being sent, as one round of the server's timer does. */
    settle,
    join: (input = {}) => shop.post('/e-invoicing/join', { code: PORTAL_CODE, ...input }),
    renew: () => shop.post('/e-invoicing/renew', { code: PORTAL_CODE }),
    standing: async () => (await shop.get('/e-invoicing')).standing,
    addTaxpayer: (fields = {}) => shop.addCustomer({ taxNo: BUYER_VAT_NUMBER, address, ...fields }),

    async wait(milliseconds) {
      await settle();
      server.setTime(server.now().getTime() + milliseconds);
      await settle();
    },

    async eInvoiceOf({ id, kind }) {
      await settle();
      return (await shop.get(`/${kind === 'invoice' ? 'invoices' : 'credit-notes'}/${id}`))
        .eInvoice;
    },

    async takeBack(invoice, reason = 'تالف') {
      const lines = invoice.lines.map(({ position, qty }) => ({ position, qty }));
      return shop.post(`/invoices/${invoice.id}/returns`, { reason, lines });
    },

    /** The documents that reached the gateway for reporting or clearance. */
    async sent() {
      await settle();
      return gateway.calls
        .filter(({ path }) => path.startsWith('/invoices'))
        .map(({ path, headers, body }) => {
          const xml = Buffer.from(body.invoice, 'base64').toString();
          return { ...inspectXml(xml), xml, path, headers };
        });
    },

    noticesOf: (type) =>
      server.db.$client.prepare('select * from notifications where type = ?').all(type),
  };
}

export async function openJoinedShop(options = {}) {
  const shop = await openRegisteredShop(options);
  await shop.join();
  return shop;
}
