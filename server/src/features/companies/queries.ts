import type { CompanySettings } from '@mizan/domain/api/companySettings';
import { canChangeCompany } from '@mizan/domain/permissions';
import type { Context } from '../../context';
import { documents } from '../../db/schema/documents';
import { journalEntries } from '../../db/schema/journal';
import { orders } from '../../db/schema/orders';
import { inScope, requirePermission } from '../../db/scope';
import { getProfile } from '../users/queries';

export function getCompanySettings(context: Context): CompanySettings {
  requirePermission(context, canChangeCompany);
  return { ...getProfile(context).company, isCurrencyFixed: isCurrencyFixed(context) };
}

/** A draft or a website order posts nothing, but it holds amounts too. */
export function isCurrencyFixed(context: Context): boolean {
  return [journalEntries, documents, orders].some((table) =>
    context.db.select({ seq: table.seq }).from(table).where(inScope(context, table)).get(),
  );
}
