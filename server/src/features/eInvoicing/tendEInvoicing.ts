import { needsOwner } from '@mizan/domain/eInvoicingWarnings';
import { addDays } from 'date-fns/addDays';
import { and, isNotNull, lte } from 'drizzle-orm';
import { notify } from '../../changes/notify';
import { commit, type Context } from '../../context';
import { eInvoices, eInvoiceUnits } from '../../db/schema/eInvoicing';
import { inScope } from '../../db/scope';
import type { Services } from '../../services';
import { ownerContext } from './background';
import { deadlineNear, unitNeedsOwner } from './notices';
import { countIn } from './queries';
import { sendWaiting } from './sendWaiting';
import { changeUnit, findLatestUnit, standingOf } from './units';

const ROUND_MS = 15_000;
const REMINDER_DAYS = 7;

/** The queue is in the database, so the first round takes up whatever a restart left waiting. */
export function keepTendingEInvoicing(services: Services): void {
  const round = (): void =>
    void tendEInvoicing(services).catch((error: unknown) =>
      services.log.error({ err: error }, 'tending e-invoices failed'),
    );
  round();
  setInterval(round, ROUND_MS).unref();
}

/** One round: sends what is due again, and tells each owner what needs them. */
export async function tendEInvoicing(services: Services): Promise<void> {
  const joined = services.db
    .selectDistinct({ id: eInvoiceUnits.companyId })
    .from(eInvoiceUnits)
    .all();
  await Promise.all(
    joined.map(async ({ id }) => {
      await sendWaiting(services, id);
      const context = ownerContext(services, id);
      tellOfStanding(services, context);
      tellOfDeadline(services, context);
    }),
  );
}

function tellOfStanding(services: Services, context: Context): void {
  const unit = findLatestUnit(context);
  const standing = standingOf(context, unit);
  if (!unit || !needsOwner(standing)) return;
  const wasToldLately = unit.toldAt && addDays(unit.toldAt, REMINDER_DAYS) > context.now;
  if (wasToldLately && unit.toldStanding === standing) return;

  commit(services, context, () => {
    changeUnit(context, unit.id, { toldStanding: standing, toldAt: context.now.toISOString() });
    notify(context, unitNeedsOwner(context, standing));
  });
}

function tellOfDeadline(services: Services, context: Context): void {
  const { db, now } = context;
  const untold = and(inScope(context, eInvoices), isNotNull(eInvoices.warnAt));
  const due = and(untold, lte(eInvoices.warnAt, now.toISOString()));
  if (!db.select().from(eInvoices).where(due).get()) return;

  // One notice speaks for all that is unaccepted, or a long outage would send one for each sale.
  commit(services, context, () => {
    db.update(eInvoices).set({ warnAt: null }).where(untold).run();
    const unaccepted = countIn(context, 'waiting') + countIn(context, 'rejected');
    notify(context, deadlineNear(context, unaccepted));
  });
}
