import type { BillInput } from '@mizan/domain/api/bills';
import type { DocumentInput, DocumentLine, LineInput, Trader } from '@mizan/domain/api/documents';
import type { PartyKind } from '@mizan/domain/api/parties';
import { limits } from '@mizan/domain/limits';
import { Refusal } from '@mizan/domain/refusals';
import { calculateTotals } from '@mizan/domain/totals';
import { companyAsTrader, partyAsTrader } from '@mizan/domain/traders';
import { dateRecord } from '../../books/dating';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import type { DocumentRow } from '../../db/schema/documents';
import { requireOpenBranch } from '../../db/scope';
import { getParty } from '../parties/queries';
import { findProduct } from '../products/queries';

export type NewLine = DocumentLine & { cost?: number };

/** A document that is worked out but not stored yet. */
export interface NewDocument extends DocumentRow {
  lines: NewLine[];
}

const partyKindOf = { invoice: 'customer', bill: 'supplier' } satisfies Record<string, PartyKind>;

/** Totals the input as a draft, and copies in the names that later edits must not change. */
export function composeDocument(
  context: Context,
  kind: 'invoice' | 'bill',
  input: DocumentInput & Pick<BillInput, 'printedVat'>,
  madeAt?: string,
): NewDocument {
  const { company, actor } = context;
  const {
    vatRate = company.vatRate,
    pricesIncludeVat = company.pricesIncludeVat,
    partyId = null,
  } = input;
  requireOpenBranch(context, input.branchId);
  // Its suppliers still charge VAT, so a bill may have a rate.
  if (kind === 'invoice' && vatRate > 0 && !company.vatRegistered) {
    throw new Refusal('notRegisteredForVat', { vatRate: 'notRegisteredForVat' });
  }

  const lines = input.lines.map((line, position) => describeLine(context, line, position));
  const totals = calculateTotals(lines, vatRate, pricesIncludeVat, input.printedVat);
  if (totals.total > limits.amount) throw new Refusal('totalTooLarge');

  return {
    id: input.id ?? newId(),
    companyId: company.id,
    branchId: input.branchId,
    kind,
    number: null,
    status: 'draft',
    heldForOwner: false,
    originalId: null,
    orderId: null,
    partyId,
    party: partyId ? describeParty(context, partyId, partyKindOf[kind]) : null,
    company: companyAsTrader(company),
    dueDate: input.dueDate ?? null,
    vatRate,
    pricesIncludeVat,
    paid: 0,
    payments: input.payments ?? [],
    note: input.note ?? '',
    createdBy: actor.id,
    ...totals,
    ...dateRecord(context, madeAt),
  };
}

function describeLine(
  context: Context,
  line: LineInput,
  position: number,
): Omit<DocumentLine, 'net' | 'vat'> {
  const { sku, name, unit, taxCategory, exemptionReason, isService } = findProduct(
    context,
    line.productId,
  );
  return {
    productId: line.productId,
    qty: line.qty,
    unitPrice: line.unitPrice,
    discount: line.discount ?? 0,
    position,
    sku,
    name,
    unit,
    taxCategory,
    exemptionReason,
    isService,
  };
}

function describeParty(context: Context, id: string, expectedKind: PartyKind): Trader {
  const party = getParty(context, id);
  if (party.kind !== expectedKind) throw new Refusal('wrongPartyKind');
  return partyAsTrader(party);
}
