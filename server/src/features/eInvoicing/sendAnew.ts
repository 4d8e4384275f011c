import { tidyAddress, tidyNumber } from '@mizan/domain/addresses';
import type { Trader } from '@mizan/domain/api/documents';
import type { Correction } from '@mizan/domain/api/eInvoicing';
import { findBuyerProblems, findSellerProblems } from '@mizan/domain/eInvoiceRules';
import { canManageEInvoicing } from '@mizan/domain/permissions';
import { Refusal, type FieldProblems } from '@mizan/domain/refusals';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { eInvoices } from '../../db/schema/eInvoicing';
import { requirePermission } from '../../db/scope';
import { getDocument } from '../documents/queries';
import { findEInvoice } from './queries';
import { changeTraders, stampAndQueue } from './queueEInvoice';

/** Mends a rejected document's seller or buyer, and gives it a new place in the chain. */
export function sendAnew(
  context: Context,
  { seller, buyer }: Correction,
  id: string,
): { id: string } {
  requirePermission(context, canManageEInvoicing);
  const { state, kind } = findEInvoice(context, id);
  if (state !== 'rejected') throw new Refusal('notRejected');

  const document = getDocument(context, kind, id);
  if (buyer && !document.party) throw new Refusal('invalidInput', { buyer: 'invalid' });
  const company = tidy({ ...document.company, ...seller, taxNo: context.company.vatNumber });
  const party = buyer ? tidy(buyer) : document.party;
  requireAcceptable(company, party);

  context.db.delete(eInvoices).where(eq(eInvoices.documentId, id)).run();
  stampAndQueue(context, changeTraders(context, document, { company, party }));
  return { id };
}

function tidy({
  name,
  taxNo,
  registrationNumber,
  address,
}: Partial<Trader> & { name: string }): Trader {
  return {
    name,
    taxNo: tidyNumber(taxNo) ?? null,
    registrationNumber: tidyNumber(registrationNumber) ?? null,
    address: address ? tidyAddress(address) : null,
  };
}

function requireAcceptable(seller: Trader, buyer: Trader | null): void {
  const problems = {
    ...under('seller', findSellerProblems(seller)),
    ...under('buyer', findBuyerProblems(buyer, seller)),
  };
  if (Object.keys(problems).length > 0) throw new Refusal('invalidInput', problems);
}

function under(side: keyof Correction, problems: FieldProblems): FieldProblems {
  return Object.fromEntries(
    Object.entries(problems).map(([path, code]) => [`${side}.${path}`, code]),
  );
}
