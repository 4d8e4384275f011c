import { tidyAddress, tidyNumber } from '@mizan/domain/addresses';
import type { CompanyChanges, CompanySettings } from '@mizan/domain/api/companySettings';
import { currencies, type CurrencyCode } from '@mizan/domain/currencies';
import { prorate } from '@mizan/domain/money';
import { canChangeCompany } from '@mizan/domain/permissions';
import { Refusal } from '@mizan/domain/refusals';
import { findSaudiNumberProblems, isSaudi } from '@mizan/domain/saudiNumbers';
import { fitsTaxQr } from '@mizan/domain/taxQr';
import { eq } from 'drizzle-orm';
import { recordChange } from '../../changes/recordChange';
import type { Context } from '../../context';
import { companies, type CompanyRow } from '../../db/schema/companies';
import { products } from '../../db/schema/products';
import { inScope, requirePermission } from '../../db/scope';
import { followCompanyChange } from '../eInvoicing/units';
import { getCompanySettings, isCurrencyFixed } from './queries';

export function changeCompany(context: Context, changes: CompanyChanges): CompanySettings {
  requirePermission(context, canChangeCompany);
  const company = tidy({ ...withDefaults(context.company, changes), ...changes });
  requireFitForInvoices(company);
  followCompanyChange(context, company);
  if (company.currency !== context.company.currency) changeCurrency(context, company.currency);

  // Setting the id, even to itself, would have SQLite check every row that refers to it.
  const { id, ...details } = company;
  context.db.update(companies).set(details).where(eq(companies.id, id)).run();
  return getCompanySettings({ ...context, company });
}

/** A new currency, or registering for VAT, starts from what a new company would have. */
function withDefaults(company: CompanyRow, changes: CompanyChanges): CompanyRow {
  const { currency = company.currency } = changes;
  const { vatRate, timeZone } = currencies[currency];
  if (currency !== company.currency) return { ...company, vatRate, timeZone };
  if (changes.vatRegistered && !company.vatRegistered) return { ...company, vatRate };
  return company;
}

function tidy(company: CompanyRow): CompanyRow {
  const { vatRegistered, vatRate, vatNumber, registrationNumber, legalName, address } = company;
  return {
    ...company,
    legalName: legalName || null,
    // A VAT number is what makes a document a tax invoice, so it goes with the registration.
    vatNumber: (vatRegistered && tidyNumber(vatNumber)) || null,
    vatRate: vatRegistered ? vatRate : 0,
    registrationNumber: tidyNumber(registrationNumber) ?? null,
    address: address && tidyAddress(address),
  };
}

function requireFitForInvoices(company: CompanyRow): void {
  if (!isSaudi(company)) return;
  const problems = findSaudiNumberProblems(company);
  // With no legal name, the QR carries the company's own name.
  if (company.vatNumber && !fitsTaxQr(company.legalName ?? company.name)) {
    problems.legalName = 'legalNameNeeded';
  }
  if (Object.keys(problems).length > 0) throw new Refusal('invalidInput', problems);
}

/** Prices keep their face value: 20.00 riyals become 20.000 dinars, not 2.000. */
function changeCurrency(context: Context, currency: CurrencyCode): void {
  if (isCurrencyFixed(context)) throw new Refusal('currencyIsFixed');
  const oldScale = 10 ** currencies[context.company.currency].decimals;
  const newScale = 10 ** currencies[currency].decimals;
  if (oldScale === newScale) return;

  const { db } = context;
  const catalogue = db.select().from(products).where(inScope(context, products)).all();
  for (const { id, cost, price } of catalogue) {
    db.update(products)
      .set({ cost: prorate(cost, newScale, oldScale), price: prorate(price, newScale, oldScale) })
      .where(eq(products.id, id))
      .run();
    recordChange(context, 'product', id);
  }
}
