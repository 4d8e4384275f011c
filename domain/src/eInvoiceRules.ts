import { tidyNumber } from './addresses';
import type { DocumentLine, Trader } from './api/documents';
import { exemptionOf } from './exemptionReasons';
import type { FieldProblems, RefusalCode } from './refusals';
import { findSaudiNumberProblems } from './saudiNumbers';
import { fitsTaxQr } from './taxQr';

// What the Saudi tax authority would refuse. The editor and the server both ask here.

const STANDARD_RATES = [1500, 500];
const addressParts = ['street', 'buildingNumber', 'district', 'city', 'postcode'] as const;

type TaxedLine = Pick<DocumentLine, 'taxCategory' | 'exemptionReason'>;

export interface EInvoiceProblem<Line> {
  code: RefusalCode;
  /** The line at fault, where it is one line. */
  line?: Line;
  isAboutBuyer?: boolean;
}

/** A sale to a VAT-registered buyer is cleared before it is handed over. Any other is reported after. */
export function needsClearance({ party }: { party: Pick<Trader, 'taxNo'> | null }): boolean {
  return Boolean(party?.taxNo);
}

export function findEInvoiceProblem<Line extends TaxedLine>(sale: {
  company: Trader;
  party: Pick<Trader, 'taxNo' | 'address'> | null;
  vatRate: number;
  lines: readonly Line[];
}): EInvoiceProblem<Line> | undefined {
  const { company, party, vatRate, lines } = sale;
  if (hasAny(findSellerProblems(company))) return { code: 'sellerIncomplete' };

  const buyerProblems = findBuyerProblems(party, company);
  if (buyerProblems.taxNo === 'buyerIsSeller') return { code: 'buyerIsSeller', isAboutBuyer: true };
  if (buyerProblems.taxNo) return { code: 'buyerVatNumberInvalid', isAboutBuyer: true };
  if (hasAny(buyerProblems)) return { code: 'buyerAddressIncomplete', isAboutBuyer: true };

  const untaxed = lines.filter((line) => line.taxCategory !== 'standard');
  if (untaxed.length < lines.length && !isStandardRate(vatRate)) {
    return { code: 'vatRateNotAllowed' };
  }
  return findExemptionProblem(untaxed);
}

export function isStandardRate(vatRate: number): boolean {
  return STANDARD_RATES.includes(vatRate);
}

export function findSellerProblems(seller: Trader): FieldProblems {
  const problems = findTaxpayerProblems(seller);
  if (!seller.registrationNumber) problems.registrationNumber = 'required';
  if (!fitsTaxQr(seller.name)) problems.name = 'legalNameTooLong';
  return problems;
}

/** Nothing is asked of a buyer with no VAT number. */
export function findBuyerProblems(
  buyer: Pick<Trader, 'taxNo' | 'address'> | null,
  seller: Trader,
): FieldProblems {
  if (!buyer?.taxNo) return {};
  if (tidyNumber(buyer.taxNo) === seller.taxNo) return { taxNo: 'buyerIsSeller' };
  return findTaxpayerProblems(buyer);
}

// A customer made offline still has its numbers as they were typed.
function findTaxpayerProblems({
  taxNo,
  registrationNumber,
  address,
}: Partial<Trader>): FieldProblems {
  const { vatNumber, ...problems } = findSaudiNumberProblems({
    vatNumber: tidyNumber(taxNo) ?? null,
    registrationNumber: tidyNumber(registrationNumber) ?? null,
    address: {
      buildingNumber: tidyNumber(address?.buildingNumber),
      postcode: tidyNumber(address?.postcode),
    },
  });
  if (!taxNo) problems.taxNo = 'required';
  if (vatNumber) problems.taxNo = vatNumber;
  for (const part of addressParts) {
    if (!address?.[part]) problems[`address.${part}`] = 'required';
  }
  return problems;
}

// The rules allow one VAT subtotal for each category, and one reason on each subtotal.
function findExemptionProblem<Line extends TaxedLine>(
  untaxed: Line[],
): EInvoiceProblem<Line> | undefined {
  const reasons = new Map(untaxed.map((line) => [line.taxCategory, line.exemptionReason]));
  const unexplained = untaxed.find((line) => !exemptionOf(line));
  if (unexplained) return { code: 'exemptionReasonMissing', line: unexplained };

  const odd = untaxed.find((line) => line.exemptionReason !== reasons.get(line.taxCategory));
  return odd && { code: 'exemptionReasonsMixed', line: odd };
}

function hasAny(problems: FieldProblems): boolean {
  return Object.keys(problems).length > 0;
}
