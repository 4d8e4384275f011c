import type { Bill, BillInput } from '@mizan/domain/api/bills';
import { toSearchText } from '@mizan/domain/arabicText';
import { Refusal } from '@mizan/domain/refusals';
import type { Context } from '../../context';
import { preparedInsert } from '../../db/prepared';
import { supplierReferences } from '../../db/schema/bills';
import { composeDocument } from '../documents/composeDocument';
import { deleteEarlierDraft, insertDocument } from '../documents/storeDocument';
import { getBill, hasBillNumbered } from './queries';
import { receiveBill } from './receiveBill';

const insertReference = preparedInsert(supplierReferences);

export function saveBill(context: Context, input: BillInput): Bill {
  deleteEarlierDraft(context, 'bill', input.id);
  const draft = composeDocument(context, 'bill', input, input.soldAt);

  if (input.status === 'received') {
    warnOfRepeatedNumber(context, input);
    receiveBill(context, draft);
  } else {
    insertDocument(context, draft);
  }

  insertReference(context.db, {
    billId: draft.id,
    companyId: context.company.id,
    number: input.supplierNumber || null,
    numberKey: toSearchText(input.supplierNumber) || null,
    date: input.supplierDate,
  });
  return getBill(context, draft.id);
}

function warnOfRepeatedNumber(context: Context, input: BillInput): void {
  const { partyId, supplierNumber, allowRepeatedNumber } = input;
  if (!partyId || !supplierNumber || allowRepeatedNumber) return;
  if (hasBillNumbered(context, partyId, supplierNumber)) {
    throw new Refusal('supplierNumberRepeated', { supplierNumber: 'supplierNumberRepeated' });
  }
}
