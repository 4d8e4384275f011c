import { isSaudi } from '@mizan/domain/saudiNumbers';
import { basicTaxQrFields, encodeTaxQr } from '@mizan/domain/taxQr';
import type { Issuer } from './issuer';
import type { PrintedSale } from './printedSale';
import { strings, titles, type Title } from './strings';

interface TaxHeading {
  title: Title;
  /** The QR's text. */
  qr?: string;
  /** Why the reader must not take this paper as a standing tax invoice. */
  warning?: string;
}

/** All that tax law decides about a sale's paper, for both paper sizes. */
export function taxHeading(sale: PrintedSale, company: Issuer['company']): TaxHeading {
  if (sale.number === null) {
    return { title: titles.invoice.provisional, warning: strings.provisional };
  }

  const ofKind = sale.kind === 'creditNote' ? titles.creditNote : titles.invoice;
  const warning = sale.status === 'void' ? strings.voided : undefined;
  if (!sale.company.taxNo) return { title: ofKind.plain, warning };
  if (sale.eInvoice?.state === 'rejected') {
    return { title: ofKind.plain, warning: warning ?? strings.rejected };
  }
  if (sale.eInvoice?.needsClearance && !sale.eInvoice.qr) {
    return { title: ofKind.plain, warning: warning ?? strings.notCleared };
  }

  const basicQr = isSaudi(company) ? encodeTaxQr(basicTaxQrFields(sale, company)) : undefined;
  return {
    title: sale.party?.taxNo ? ofKind.standard : ofKind.simplified,
    qr: sale.eInvoice?.qr ?? basicQr,
    warning,
  };
}
