import type { Standing } from '@mizan/domain/api/eInvoicing';
import { findSellerProblems, isStandardRate } from '@mizan/domain/eInvoiceRules';
import { Refusal } from '@mizan/domain/refusals';
import { isSaudi } from '@mizan/domain/saudiNumbers';
import { companyAsTrader } from '@mizan/domain/traders';
import { addDays } from 'date-fns/addDays';
import { desc, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { param, prepared } from '../../db/prepared';
import type { CompanyRow } from '../../db/schema/companies';
import { eInvoiceSecrets, eInvoiceUnits, type UnitRow } from '../../db/schema/eInvoicing';
import type { Credentials } from './parts';

const EXPIRY_WARNING_DAYS = 30;

const latestUnit = prepared((db) =>
  db
    .select()
    .from(eInvoiceUnits)
    .where(eq(eInvoiceUnits.companyId, param('companyId')))
    .orderBy(desc(eInvoiceUnits.seq)),
);

const secretOfUnit = prepared((db) =>
  db
    .select()
    .from(eInvoiceSecrets)
    .where(eq(eInvoiceSecrets.unitId, param('unitId'))),
);

export interface WorkingUnit extends UnitRow {
  credentials: Credentials;
}

export function findLatestUnit({ db, company }: Context): UnitRow | undefined {
  return latestUnit(db).get({ companyId: company.id });
}

/** The company's unit, if it can stamp now. */
export function findWorkingUnit(context: Context): WorkingUnit | undefined {
  const unit = findLatestUnit(context);
  if (!unit || unit.retired || endsBy(unit, context.now)) return undefined;
  const credentials = credentialsOf(context, unit.id);
  return credentials && { ...unit, credentials };
}

/** Undefined on a server that no longer has the secret that sealed them. */
export function credentialsOf({ db, vault }: Context, unitId: string): Credentials | undefined {
  const secret = secretOfUnit(db).get({ unitId });
  return secret && vault?.open(secret.sealed);
}

export function standingOf(context: Context, unit: UnitRow | undefined): Standing {
  if (!unit) return 'notJoined';
  if (unit.retired || !credentialsOf(context, unit.id)) return 'mustRejoin';
  if (endsBy(unit, context.now)) return 'expired';
  if (unit.credentialsRefused) return 'refused';
  return endsBy(unit, addDays(context.now, EXPIRY_WARNING_DAYS)) ? 'expiring' : 'active';
}

function endsBy(unit: UnitRow, time: Date): boolean {
  return unit.certificateEndsAt <= time.toISOString();
}

export function changeUnit({ db }: Context, id: string, changes: Partial<UnitRow>): void {
  db.update(eInvoiceUnits).set(changes).where(eq(eInvoiceUnits.id, id)).run();
}

export function retireUnit(context: Context): void {
  const unit = findLatestUnit(context);
  if (unit) changeUnit(context, unit.id, { retired: true });
}

/**
 * For a restore, which rewinds every counter and chain. Sales go on and wait unstamped, and each
 * owner is asked to join again as a new unit.
 */
export function retireAllEInvoicingUnits(db: Database): void {
  db.update(eInvoiceUnits).set({ retired: true }).run();
}

/** A company that has joined keeps the details that e-invoices need. */
export function followCompanyChange(context: Context, changed: CompanyRow): void {
  if (!changed.eInvoicing) return;
  requireFitSeller(changed);
  // A certificate serves one VAT number.
  if (changed.vatNumber !== context.company.vatNumber) retireUnit(context);
}

export function requireFitSeller(company: CompanyRow): void {
  if (!isSaudi(company)) throw new Refusal('eInvoicingIsSaudi');
  const problems = findSellerProblems(companyAsTrader(company));
  if (Object.keys(problems).length > 0) throw new Refusal('sellerIncomplete', problems);
  // At any other rate, every sale would be refused.
  if (!isStandardRate(company.vatRate)) throw new Refusal('vatRateNotAllowed');
}
