import { ONE_UNIT } from '@mizan/domain/money';
import type { PrintedSale } from '../../app/src/features/paper/printedSale';
import { changeCompany } from '../../server/src/features/companies/changeCompany';
import { saveInvoice } from '../../server/src/features/invoices/saveInvoice';
import { openSampleShop } from '../zatca/openSampleShop';

// Close to the 127 bytes allowed, which make the densest QR.
const LONG_LEGAL_NAME = 'شركة محامص وتمور النخلة الذهبية للتجارة والتوزيع والتصدير المحدودة';

/** A cash sale of a company that has joined e-invoicing, with all nine fields in its QR. */
export async function makeStampedSale(): Promise<PrintedSale> {
  const { act, sendAll, branchId, productIds } = await openSampleShop();
  const [productId = ''] = productIds;
  act((context) => changeCompany(context, { legalName: LONG_LEGAL_NAME }));
  const sale = act((context) =>
    saveInvoice(context, {
      status: 'issued',
      branchId,
      lines: [{ productId, qty: 3 * ONE_UNIT, unitPrice: 2000, discount: 0 }],
      payments: [{ method: 'cash', amount: 6900 }],
    }),
  );
  await sendAll();
  if (!sale.eInvoice?.qr) throw new Error('The sale was not stamped');
  return sale;
}
