import type { DrawerClosing, DrawerClosingInput } from '@mizan/domain/api/drawerClosings';
import { toSearchText } from '@mizan/domain/arabicText';
import { Refusal } from '@mizan/domain/refusals';
import { dateRecord } from '../../books/dating';
import { credit, debit, postEntry } from '../../books/journal';
import { notify } from '../../changes/notify';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { preparedInsert } from '../../db/prepared';
import { drawerClosings } from '../../db/schema/drawerClosings';
import { requireBranch, requireOpenBranch } from '../../db/scope';
import { requireNoHeldSales } from '../readiness/queries';
import { getDrawer } from './drawer';
import { drawerClosed } from './notices';
import { getClosing } from './queries';

const insertClosing = preparedInsert(drawerClosings);

/** Brings the branch's cash account to what was counted. The difference is an expense. */
export function closeDrawer(context: Context, input: DrawerClosingInput): DrawerClosing {
  const { db, company, actor } = context;
  const { id = newId(), branchId, counted, note = '' } = input;
  requireOpenBranch(context, branchId);
  requireNoHeldSales(context, branchId);
  const { expected, day } = getDrawer(context, branchId);
  if (expected !== (input.expected ?? expected)) throw new Refusal('drawerChanged');

  const { date, at } = dateRecord(context);
  insertClosing(db, {
    id,
    companyId: company.id,
    branchId,
    expected,
    counted,
    day,
    note,
    searchText: toSearchText(actor.displayName, note),
    date,
    at,
    createdBy: actor.id,
    createdByName: actor.displayName,
  });
  const shortage = expected - counted;
  postEntry(context, 'drawerClosing', { id, branchId, date }, [
    debit('expenses', shortage),
    credit('cash', shortage),
  ]);

  const closing = getClosing(context, id);
  notify(context, drawerClosed(context, closing, requireBranch(context, branchId).name));
  return closing;
}
