import type { Page } from '@mizan/domain/api/paging';
import {
  taskStatuses,
  unfinishedTaskStatuses,
  type Task,
  type TaskFilter,
  type TaskQuery,
} from '@mizan/domain/api/tasks';
import { canSeeEveryonesRecords } from '@mizan/domain/permissions';
import { and, count, eq, getTableColumns, inArray, isNotNull, lt, or, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { pageBy, pageThrough } from '../../db/paging';
import { param, prepared } from '../../db/prepared';
import { tasks } from '../../db/schema/tasks';
import { inScope, requireInScope } from '../../db/scope';
import { searchIfRare } from '../../db/search';
import { equalsIfGiven, matchesSearch, type Condition } from '../../db/sql';
import { holds, requireVisible, type Narrowing } from '../../db/visibility';
import { selfAndSupervised } from '../colleagues/queries';
import { mentionsUser } from '../comments/queries';
import type { Thread } from '../comments/thread';

// Inlined, so that SQLite can match it to the partial index.
const isUnfinished = inArray(tasks.status, unfinishedTaskStatuses).inlineParams();

export function getTask(context: Context, id: string): Task {
  const found = context.db
    .select({ row: columns(context), isVisible: holds(visibleTo(context)) })
    .from(tasks)
    .where(eq(tasks.id, id))
    .get();
  return toTask(requireVisible(context, found));
}

/** For the answer to a write, after which the writer may no longer see the task. */
export function getSavedTask(context: Context, id: string): Task {
  const row = context.db.select(columns(context)).from(tasks).where(eq(tasks.id, id)).get();
  return toTask(requireInScope(context, row));
}

export function findTaskThread(context: Context, id: string): Thread {
  const { title, assigneeId, createdBy } = getTask(context, id);
  return { parentType: 'task', parentId: id, title, assigneeId, createdBy };
}

export function listTasks(context: Context, query: TaskQuery): Page<Task> {
  const paging = pageBy(tasks, 'at', 'desc', query);
  const wanted = and(
    equalsIfGiven(tasks.assigneeId, query.assigneeId),
    hasStatus(context, query.status),
    matchesSearch(tasks.searchText, query.search),
    paging.afterCursor,
  );
  // Both indexes have the status before the time, so it is named even when any will do.
  const ofStatus = query.status ? undefined : inArray(tasks.status, taskStatuses);
  const onePageOf: Narrowing = (index, reason) =>
    pageThrough(tasks, index, and(reason, ofStatus, wanted), paging);

  const rows = context.db
    .select(columns(context))
    .from(tasks)
    .where(
      searchIfRare(context.db, tasks, query.search, and(visibleTo(context), wanted)) ??
        and(visibleTo(context, onePageOf), wanted),
    )
    .orderBy(...paging.order)
    .limit(paging.limit)
    .all();
  return paging.toPage(rows, toTask);
}

/** The first few, soonest due first. */
export function listMyOpenTasks(context: Context, limit = 3): Task[] {
  return selectOpenTasks(context, context.actor.id).limit(limit).all().map(toTask);
}

const openTaskCount = prepared((db) =>
  db
    .select({ count: count() })
    .from(tasks)
    .where(and(eq(tasks.assigneeId, param('userId')), isUnfinished)),
);

export function countMyOpenTasks({ db, actor }: Context): number {
  return openTaskCount(db).get({ userId: actor.id })?.count ?? 0;
}

export function listOpenTasksOf(context: Context, assigneeId: string): Task[] {
  return selectOpenTasks(context, assigneeId).all().map(toTask);
}

function selectOpenTasks(context: Context, assigneeId: string) {
  return context.db
    .select(columns(context))
    .from(tasks)
    .where(and(eq(tasks.assigneeId, assigneeId), isUnfinished))
    .orderBy(sql`${tasks.dueAt} nulls last`, tasks.seq);
}

/** A manager sees the tasks of their staff, beside those that concern them. */
function visibleTo(context: Context, narrow: Narrowing = (_index, reason) => reason): Condition {
  if (canSeeEveryonesRecords(context.actor)) return inScope(context, tasks);
  return or(
    narrow('tasks_assignee', inArray(tasks.assigneeId, selfAndSupervised(context))),
    narrow('tasks_creator', eq(tasks.createdBy, context.actor.id)),
    mentionsUser(context.db, context.actor.id, 'task', tasks.id),
  );
}

function hasStatus(context: Context, status: TaskFilter | undefined): Condition {
  if (status === 'unfinished') return isUnfinished;
  if (status === 'overdue') return isOverdue(context);
  return equalsIfGiven(tasks.status, status);
}

function isOverdue({ today }: Context): Condition {
  return and(isUnfinished, isNotNull(tasks.dueAt), lt(tasks.dueAt, today));
}

function columns(context: Context) {
  return { ...getTableColumns(tasks), isOverdue: holds(isOverdue(context)) };
}

type Row = typeof tasks.$inferSelect & { isOverdue: boolean };

function toTask({ seq, companyId, searchText, ...task }: Row): Task {
  return task;
}
