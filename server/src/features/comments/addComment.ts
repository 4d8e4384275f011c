import type { Comment, CommentInput } from '@mizan/domain/api/comments';
import { notify } from '../../changes/notify';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { comments, mentions } from '../../db/schema/comments';
import { requireActiveColleague } from '../colleagues/queries';
import { commentAdded, userMentioned } from './notices';
import type { Thread } from './thread';

export function addComment(context: Context, thread: Thread, input: CommentInput): Comment {
  const { db, actor, company, now } = context;
  const { parentType, parentId } = thread;
  const comment: Comment = {
    id: input.id ?? newId(),
    parentType,
    parentId,
    authorId: actor.id,
    body: input.body,
    mentions: [...new Set(input.mentions)],
    at: now.toISOString(),
  };
  for (const userId of comment.mentions) requireActiveColleague(context, userId, 'mentions');

  db.insert(comments)
    .values({ ...comment, companyId: company.id })
    .run();
  for (const userId of comment.mentions) {
    db.insert(mentions).values({ userId, parentType, parentId }).onConflictDoNothing().run();
  }

  notify(context, userMentioned(context, thread, comment));
  notify(context, commentAdded(context, thread, comment));
  return comment;
}
