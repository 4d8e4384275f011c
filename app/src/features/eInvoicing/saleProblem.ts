import type { Company } from '@mizan/domain/api/companies';
import type { Product } from '@mizan/domain/api/products';
import { findEInvoiceProblem } from '@mizan/domain/eInvoiceRules';
import { refusals } from '@mizan/domain/refusals';
import { companyAsTrader } from '@mizan/domain/traders';
import { useProfile } from '../../data/profile';
import { useLocalRecord, type Loading } from '../../data/reads';
import { findParty, type LocalParty } from '../../data/replica/parties';
import { findProducts } from '../../data/replica/products';
import type { LocalData } from '../../data/workspace';
import { strings } from './strings';

interface Sale {
  partyId?: string | null;
  vatRate: number;
  lines: { productId: string }[];
}

interface SaleProblem {
  text: string;
  /** The record to mend, where it is one. */
  product?: Product;
  customer?: LocalParty | null;
}

/** What the tax authority would refuse in a sale, by what this phone knows. */
export async function findSaleProblem(
  local: LocalData,
  company: Company,
  sale: Sale,
): Promise<SaleProblem | null> {
  if (!company.eInvoicing) return null;
  const party = sale.partyId ? await findParty(local, sale.partyId) : null;
  const products = await findProducts(
    local.database,
    sale.lines.map((line) => line.productId),
  );
  const problem = findEInvoiceProblem({
    company: companyAsTrader(company),
    party,
    vatRate: sale.vatRate,
    lines: [...products.values()],
  });
  if (!problem) return null;

  const text = refusals[problem.code].arabic;
  if (problem.line) {
    return { text: strings.ofProduct(problem.line.name, text), product: problem.line };
  }
  return { text, customer: problem.isAboutBuyer ? party : null };
}

export function useSaleProblem(sale: Sale): Loading<SaleProblem | null> {
  const { company } = useProfile();
  return useLocalRecord(['saleProblem', sale], (local) => findSaleProblem(local, company, sale));
}
