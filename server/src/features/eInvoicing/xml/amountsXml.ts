import { exemptionOf } from '@mizan/domain/exemptionReasons';
import {
  FULL_RATE,
  ONE_UNIT,
  prorate,
  QUANTITY_DECIMALS,
  RATE_DECIMALS,
  sumOf,
  toDecimalText,
  valueOf,
} from '@mizan/domain/money';
import { taxCategories, type TaxCategory } from '@mizan/domain/totals';
import { field, group } from './elements';
import { vatScheme } from './partiesXml';
import type { TaxDocument, TaxLine } from './taxDocument';

const categoryCodes: Record<TaxCategory, string> = { standard: 'S', zeroRated: 'Z', exempt: 'E' };

const FINE_PRICE_DECIMALS = 6;
const FINE_PER_HALALA = 10_000;
// Past this quantity, a price cut to six decimals can miss the line's net by a halala.
const LARGEST_FINE_PRICED_QTY = 10_000 * ONE_UNIT;

function money(name: string, amount: number, decimals = 2): string {
  return field(name, toDecimalText(amount, decimals), 'currencyID="SAR"');
}

export function amountsXml(document: TaxDocument): string {
  const vat = money('cbc:TaxAmount', document.vat);
  return [
    group('cac:TaxTotal', vat),
    group('cac:TaxTotal', vat, ...taxCategories.map((category) => subtotalXml(document, category))),
    group(
      'cac:LegalMonetaryTotal',
      money('cbc:LineExtensionAmount', document.subtotal),
      money('cbc:TaxExclusiveAmount', document.subtotal),
      money('cbc:TaxInclusiveAmount', document.total),
      money('cbc:PayableAmount', document.total),
    ),
    ...document.lines.map((line, index) => lineXml(document, line, index + 1)),
  ].join('');
}

function subtotalXml(document: TaxDocument, category: TaxCategory): string | undefined {
  const lines = document.lines.filter((line) => line.taxCategory === category);
  if (!lines[0]) return undefined;

  const exemption = exemptionOf(lines[0]);
  return group(
    'cac:TaxSubtotal',
    money(
      'cbc:TaxableAmount',
      sumOf(lines, (line) => line.net),
    ),
    money(
      'cbc:TaxAmount',
      sumOf(lines, (line) => line.vat),
    ),
    group(
      'cac:TaxCategory',
      categoryFields(document, category),
      exemption && field('cbc:TaxExemptionReasonCode', exemption.code),
      exemption && field('cbc:TaxExemptionReason', exemption.text),
      vatScheme,
    ),
  );
}

function categoryFields({ vatRate }: TaxDocument, category: TaxCategory): string {
  const percent = toDecimalText(category === 'standard' ? vatRate : 0, RATE_DECIMALS);
  return field('cbc:ID', categoryCodes[category]) + field('cbc:Percent', percent);
}

function lineXml(document: TaxDocument, line: TaxLine, place: number): string {
  const discount = netDiscountOf(document, line);
  return group(
    'cac:InvoiceLine',
    field('cbc:ID', place),
    field('cbc:InvoicedQuantity', toDecimalText(line.qty, QUANTITY_DECIMALS)),
    money('cbc:LineExtensionAmount', line.net),
    discount > 0 &&
      group(
        'cac:AllowanceCharge',
        field('cbc:ChargeIndicator', 'false'),
        field('cbc:AllowanceChargeReason', 'خصم'),
        money('cbc:Amount', discount),
      ),
    group(
      'cac:TaxTotal',
      money('cbc:TaxAmount', line.vat),
      money('cbc:RoundingAmount', line.net + line.vat),
    ),
    group(
      'cac:Item',
      field('cbc:Name', itemNameOf(line)),
      group('cac:ClassifiedTaxCategory', categoryFields(document, line.taxCategory), vatScheme),
    ),
    group('cac:Price', priceFields(line, line.net + discount)),
  );
}

function netDiscountOf({ pricesIncludeVat, vatRate }: TaxDocument, line: TaxLine): number {
  const includesVat = pricesIncludeVat && line.taxCategory === 'standard';
  return includesVat ? prorate(line.discount, FULL_RATE, FULL_RATE + vatRate) : line.discount;
}

/** A net price that, times the quantity, gives `value`: the line before its discount and VAT. */
function priceFields({ qty, unitPrice }: TaxLine, value: number): string {
  if (valueOf(qty, unitPrice) === value) return money('cbc:PriceAmount', unitPrice);
  if (qty > LARGEST_FINE_PRICED_QTY) {
    return (
      money('cbc:PriceAmount', value) +
      field('cbc:BaseQuantity', toDecimalText(qty, QUANTITY_DECIMALS))
    );
  }
  return money(
    'cbc:PriceAmount',
    prorate(value, FINE_PER_HALALA * ONE_UNIT, qty),
    FINE_PRICE_DECIMALS,
  );
}

// The rules warn of a name that is all digits or shorter than three letters, such as بن.
function itemNameOf({ name, sku }: TaxLine): string {
  return /^(.{1,2}|\p{Nd}+)$/u.test(name) ? `${name} (${sku})` : name;
}
