import { gzipSync } from 'node:zlib';
import type { GatewayMessage } from '@mizan/domain/api/eInvoicing';
import { addSeconds } from 'date-fns/addSeconds';
import { eq } from 'drizzle-orm';
import { notify } from '../../changes/notify';
import type { Context } from '../../context';
import {
  eInvoices,
  eInvoiceStamps,
  type EInvoiceRow,
  type StampRow,
  type UnitRow,
} from '../../db/schema/eInvoicing';
import { documentRejected, stampedByEarlierUnit, type NamedDocument } from './notices';
import type { Verdict } from './parts';
import { changeUnit } from './units';

const FIRST_WAIT_SECONDS = 15;
const LONGEST_WAIT_SECONDS = 15 * 60;
const ATTEMPTS_A_TURN = 3;

interface Attempt {
  unit: UnitRow;
  entry: EInvoiceRow;
  stamp: StampRow;
  document: NamedDocument;
}

export function recordVerdict(context: Context, attempt: Attempt, verdict: Verdict): void {
  const { unit, stamp } = attempt;
  if (verdict.outcome === 'unavailable') return tryLater(context, attempt);

  if (verdict.outcome === 'unauthorized') {
    // A retired unit's credentials cannot be mended, so its document needs a new stamp.
    if (stamp.unitId !== unit.id) return reject(context, attempt, [stampedByEarlierUnit]);
    changeUnit(context, unit.id, { credentialsRefused: true });
    return tryLater(context, attempt);
  }

  if (unit.failures > 0) changeUnit(context, unit.id, inGoodOrder);
  if (verdict.outcome === 'rejected') return reject(context, attempt, verdict.messages);
  accept(context, attempt, verdict);
}

export const inGoodOrder = { failures: 0, retryAt: null, credentialsRefused: false };

export function changeEInvoice(
  { db }: Context,
  { seq }: EInvoiceRow,
  changes: Partial<EInvoiceRow>,
): void {
  db.update(eInvoices).set(changes).where(eq(eInvoices.seq, seq)).run();
}

function accept(
  context: Context,
  { entry, stamp }: Attempt,
  { messages, cleared }: Verdict & { outcome: 'accepted' },
): void {
  const state = messages.length > 0 ? 'warned' : 'accepted';
  changeEInvoice(context, entry, { state, messages, warnAt: null });
  if (!cleared) return;

  context.db
    .update(eInvoiceStamps)
    .set({ clearedXml: gzipSync(cleared.xml), qr: cleared.qr })
    .where(eq(eInvoiceStamps.seq, stamp.seq))
    .run();
}

function reject(context: Context, { entry, document }: Attempt, messages: GatewayMessage[]): void {
  changeEInvoice(context, entry, { state: 'rejected', messages });
  notify(context, documentRejected(context, document, messages));
}

function tryLater(context: Context, { unit, entry }: Attempt): void {
  const wait = Math.min(FIRST_WAIT_SECONDS * 2 ** unit.failures, LONGEST_WAIT_SECONDS);
  changeUnit(context, unit.id, {
    failures: unit.failures + 1,
    retryAt: addSeconds(context.now, wait).toISOString(),
  });

  // The fault may lie with this one document, so in time it lets the others go first.
  const attempts = entry.attempts + 1;
  const queuedAt = attempts % ATTEMPTS_A_TURN === 0 ? context.now.toISOString() : entry.queuedAt;
  changeEInvoice(context, entry, { attempts, queuedAt });
}
