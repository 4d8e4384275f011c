import { pino } from 'pino';
import { commit, createContext, type Context } from '../../server/src/context';
import { createServer } from '../../server/src/createServer';
import { openDatabase } from '../../server/src/db/database';
import { changeCompany } from '../../server/src/features/companies/changeCompany';
import { createCompany } from '../../server/src/features/companies/createCompany';
import { join } from '../../server/src/features/eInvoicing/join';
import { sendWaiting } from '../../server/src/features/eInvoicing/sendWaiting';
import { addParty } from '../../server/src/features/parties/saveParty';
import { addProduct } from '../../server/src/features/products/saveProduct';
import { createMemoryFileStore } from '../createMemoryFileStore';
import { PORTAL_CODE } from './createAuthority';
import { startStandInGateway } from './startStandInGateway';

export interface SampleShop {
  branchId: string;
  productIds: string[];
  customerIds: string[];
  /** Runs one of the product's own commands as the owner. */
  act<Result>(command: (context: Context) => Result): Result;
  sendAll(): Promise<void>;
}

const address = {
  street: 'طريق الملك فهد',
  buildingNumber: '2322',
  district: 'العليا',
  city: 'الرياض',
  postcode: '12211',
};

const products = [
  { name: 'شاي & نعناع <فاخر>' },
  { name: 'تمر "سكري"' },
  { name: 'بن' },
  { name: '2027' },
  { name: 'مسكّن', taxCategory: 'zeroRated', exemptionReason: 'VATEX-SA-35' },
  { name: 'رسوم تمويل', taxCategory: 'exempt', exemptionReason: 'VATEX-SA-29' },
] as const;

const customers = [
  { name: 'مقهى <الأصيل> & شركاه', taxNo: '310000000000003', address },
  { name: 'فندق الواحة', taxNo: '٣١١١١١١١١١٠٠٠٠٣', address: { ...address, postcode: '١٢٢١٤' } },
  { name: 'استراحة الربيع', address: { city: 'الرياض' } },
];

/** A company that has joined a stand-in gateway, with awkward names in its catalogue. */
export async function openSampleShop(): Promise<SampleShop> {
  const { services } = createServer({
    db: openDatabase(':memory:'),
    files: createMemoryFileStore(),
    mailer: { send: async () => undefined },
    clock: () => new Date(),
    log: pino({ level: 'warn' }),
    sessionSecret: 'a secret that guards only samples',
    eInvoicing: (await startStandInGateway()).connect(),
  });
  const owner = createCompany(services, 'owner@example.com', {
    name: 'تمور & قهوة <النخلة>',
    branchName: 'الرئيسي',
  });
  const asOwner = (): Context => createContext(services, owner.id);
  const act: SampleShop['act'] = (command) => {
    const context = asOwner();
    return commit(services, context, () => command(context));
  };

  act((context) =>
    changeCompany(context, {
      vatNumber: '300000000000003',
      registrationNumber: '1010203040',
      address,
    }),
  );
  await join(services, asOwner(), { code: PORTAL_CODE });

  return act((context) => ({
    act,
    sendAll: () => sendWaiting(services, context.company.id),
    branchId: owner.branchIds[0] ?? '',
    productIds: products.map(
      (product, index) =>
        addProduct(context, {
          ...product,
          sku: `S-${index}`,
          unit: 'حبة',
          cost: 0,
          price: 0,
          isService: true,
        }).id,
    ),
    customerIds: customers.map(
      (customer) => addParty(context, { ...customer, kind: 'customer' }).id,
    ),
  }));
}
