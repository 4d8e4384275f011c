import type { PaymentMethod } from '@mizan/domain/accounts';
import { referenceOf, saudiTimeOf } from '@mizan/domain/eInvoiceNames';
import { needsClearance } from '@mizan/domain/eInvoiceRules';
import { amountsXml } from './amountsXml';
import { field, group } from './elements';
import { partiesXml } from './partiesXml';
import type { Link, TaxDocument } from './taxDocument';

// From the UN's code lists 1001 and 4461.
const typeCodes = { invoice: 388, creditNote: 381, debitNote: 383 };
const meansCodes: Record<PaymentMethod, number> = { cash: 10, transfer: 42, card: 48 };
const UNSTATED_MEANS = 1;

const LONGEST_REASON = 1000;

/** The UBL elements that come before the QR. */
export function headXml(document: TaxDocument, link: Link): string {
  const { kind, amends } = document;
  const issued = saudiTimeOf(document.at);
  const subtype = needsClearance(document) ? '0100000' : '0200000';
  return [
    field('cbc:ProfileID', 'reporting:1.0'),
    field('cbc:ID', referenceOf(document)),
    field('cbc:UUID', link.uuid),
    field('cbc:IssueDate', issued.slice(0, 10)),
    field('cbc:IssueTime', issued.slice(11)),
    field('cbc:InvoiceTypeCode', typeCodes[kind], `name="${subtype}"`),
    field('cbc:DocumentCurrencyCode', 'SAR'),
    field('cbc:TaxCurrencyCode', 'SAR'),
    amends ? billingReferenceXml(amends.number) : '',
    group(
      'cac:AdditionalDocumentReference',
      field('cbc:ID', 'ICV'),
      field('cbc:UUID', link.counter),
    ),
    attachmentXml('PIH', link.previousHash),
  ].join('');
}

/** The UBL elements that come after the signature. */
export function bodyXml(document: TaxDocument): string {
  const supplied = saudiTimeOf((document.amends ?? document).at).slice(0, 10);
  return [
    partiesXml(document.company, document.party),
    group('cac:Delivery', field('cbc:ActualDeliveryDate', supplied)),
    paymentMeansXml(document),
    amountsXml(document),
  ].join('');
}

export function attachmentXml(name: 'PIH' | 'QR', base64: string): string {
  return group(
    'cac:AdditionalDocumentReference',
    field('cbc:ID', name),
    group(
      'cac:Attachment',
      field('cbc:EmbeddedDocumentBinaryObject', base64, 'mimeCode="text/plain"'),
    ),
  );
}

function billingReferenceXml(number: number | null): string {
  const invoice = field('cbc:ID', referenceOf({ kind: 'invoice', number }));
  return group('cac:BillingReference', group('cac:InvoiceDocumentReference', invoice));
}

function paymentMeansXml({ payments: [payment, ...others], amends }: TaxDocument): string {
  const code = payment && others.length === 0 ? meansCodes[payment.method] : UNSTATED_MEANS;
  return group(
    'cac:PaymentMeans',
    field('cbc:PaymentMeansCode', code),
    amends && field('cbc:InstructionNote', amends.reason.slice(0, LONGEST_REASON)),
  );
}
