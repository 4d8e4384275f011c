import { commentInputSchema } from '@mizan/domain/api/comments';
import { listQuerySchema } from '@mizan/domain/api/paging';
import type { Context } from '../../context';
import { route, type Route } from '../../http/route';
import { addComment } from './addComment';
import { listComments } from './queries';
import type { Thread } from './thread';

/** Whoever may read a record may comment on it. `findThread` refuses everyone else. */
export function commentRoutes(
  path: string,
  findThread: (context: Context, id: string) => Thread,
): Route[] {
  return [
    route.get(path, listQuerySchema.omit(['search']), (context, query, id) =>
      listComments(context, findThread(context, id), query),
    ),
    route.create(path, commentInputSchema, (context, input, id) =>
      addComment(context, findThread(context, id), input),
    ),
  ];
}
