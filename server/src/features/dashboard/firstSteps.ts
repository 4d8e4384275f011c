import type { DayDashboard } from '@mizan/domain/api/dashboard';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { param, prepared } from '../../db/prepared';
import { documents } from '../../db/schema/documents';
import { parties } from '../../db/schema/parties';
import { products } from '../../db/schema/products';
import { branchesInScope } from '../../db/scope';
import type { Condition } from '../../db/sql';

const anyOf = (
  table: typeof products | typeof parties | typeof documents,
  ...conditions: Condition[]
) =>
  prepared((db) =>
    db
      .select({ seq: table.seq })
      .from(table)
      .where(and(eq(table.companyId, param('companyId')), ...conditions)),
  );

const isInvoice = eq(documents.kind, 'invoice');
const anyProduct = anyOf(products, eq(products.archived, false));
const anyCustomer = anyOf(parties, eq(parties.kind, 'customer'), eq(parties.archived, false));
const anyInvoice = anyOf(documents, isInvoice);
const anyInvoiceOfBranch = anyOf(documents, isInvoice, eq(documents.branchId, param('branchId')));

/** Which of a new company's first steps are done. */
export function describeStart(
  context: Context,
): Pick<DayDashboard, 'hasProducts' | 'hasCustomers' | 'hasInvoices'> {
  const finds = (query: typeof anyProduct, branchId?: string): boolean =>
    query(context.db).get({ companyId: context.company.id, branchId }) !== undefined;

  return {
    hasProducts: finds(anyProduct),
    hasCustomers: finds(anyCustomer),
    hasInvoices:
      branchesInScope(context)?.some((id) => finds(anyInvoiceOfBranch, id)) ?? finds(anyInvoice),
  };
}
