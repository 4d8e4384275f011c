import type { Page } from '@mizan/domain/api/paging';
import {
  ticketStatuses,
  unresolvedTicketStatuses,
  type Ticket,
  type TicketQuery,
} from '@mizan/domain/api/tickets';
import { canSeeTicketQueue } from '@mizan/domain/permissions';
import { and, count, eq, inArray, or, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { pageBy, pageThrough } from '../../db/paging';
import { param, prepared } from '../../db/prepared';
import { tickets } from '../../db/schema/tickets';
import { inScope } from '../../db/scope';
import { searchIfRare } from '../../db/search';
import { equalsIfGiven, matchesSearch, type Condition } from '../../db/sql';
import { holds, requireVisible, type Narrowing } from '../../db/visibility';
import { selfAndSupervised } from '../colleagues/queries';
import { mentionsUser } from '../comments/queries';
import type { Thread } from '../comments/thread';

// Inlined, so that SQLite can match it to the partial index.
const isUnresolved = inArray(tickets.status, unresolvedTicketStatuses).inlineParams();

export function getTicket(context: Context, id: string): Ticket {
  const found = context.db
    .select({ row: tickets, isVisible: holds(visibleTo(context)) })
    .from(tickets)
    .where(eq(tickets.id, id))
    .get();
  return toTicket(requireVisible(context, found));
}

export function findTicketThread(context: Context, id: string): Thread {
  const { subject, assigneeId, createdBy } = getTicket(context, id);
  return { parentType: 'ticket', parentId: id, title: subject, assigneeId, createdBy };
}

export function listTickets(context: Context, query: TicketQuery): Page<Ticket> {
  const paging = pageBy(tickets, 'at', 'desc', query);
  const wanted = and(
    query.status === 'unresolved' ? isUnresolved : equalsIfGiven(tickets.status, query.status),
    equalsIfGiven(tickets.priority, query.priority),
    equalsIfGiven(tickets.assigneeId, query.assigneeId),
    equalsIfGiven(tickets.createdBy, query.createdBy),
    matchesSearch(tickets.searchText, query.search),
    paging.afterCursor,
  );
  // Both indexes have the status before the time, so it is named even when any will do.
  const ofStatus = query.status ? undefined : inArray(tickets.status, ticketStatuses);
  const onePageOf: Narrowing = (index, reason) =>
    pageThrough(tickets, index, and(reason, ofStatus, wanted), paging);

  const rows = context.db
    .select()
    .from(tickets)
    .where(
      searchIfRare(context.db, tickets, query.search, and(visibleTo(context), wanted)) ??
        and(visibleTo(context, onePageOf), wanted),
    )
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, toTicket);
}

const countUnresolved = (among: (db: Database) => Condition) =>
  prepared((db) =>
    db
      .select({ count: count() })
      .from(tickets)
      .where(and(among(db), isUnresolved)),
  );
const unresolvedInQueue = countUnresolved(() => eq(tickets.companyId, param('companyId')));
const unresolvedOfUser = countUnresolved((db) =>
  concerns(db, param('userId'), sql`(select value from json_each(${param('authorIds')}))`),
);

/** As many as the actor's list of unresolved tickets holds. */
export function countOpenTickets(context: Context): number {
  const { db, company, actor } = context;
  const open = canSeeTicketQueue(actor)
    ? unresolvedInQueue(db).get({ companyId: company.id })
    : unresolvedOfUser(db).get({
        userId: actor.id,
        authorIds: JSON.stringify(selfAndSupervised(context)),
      });
  return open?.count ?? 0;
}

export function listOpenTicketsOf({ db }: Context, assigneeId: string): Ticket[] {
  const theirs = and(eq(tickets.assigneeId, assigneeId), isUnresolved);
  return db.select().from(tickets).where(theirs).orderBy(tickets.seq).all().map(toTicket);
}

/** A manager sees the tickets of their staff, beside those that concern them. */
function visibleTo(context: Context, narrow?: Narrowing): Condition {
  if (canSeeTicketQueue(context.actor)) return inScope(context, tickets);
  return concerns(context.db, context.actor.id, selfAndSupervised(context), narrow);
}

function concerns(
  db: Database,
  userId: string | Placeholder,
  authorIds: string[] | SQL,
  narrow: Narrowing = (_index, reason) => reason,
): Condition {
  return or(
    narrow('tickets_creator', inArray(tickets.createdBy, authorIds)),
    narrow('tickets_assignee', eq(tickets.assigneeId, userId)),
    mentionsUser(db, userId, 'ticket', tickets.id),
  );
}

function toTicket({ seq, companyId, searchText, ...ticket }: typeof tickets.$inferSelect): Ticket {
  return ticket;
}
