import type { Comment } from '@mizan/domain/api/comments';
import { exceptActor } from '../../changes/audience';
import type { AddressedNotice } from '../../changes/notify';
import type { Context } from '../../context';
import type { Thread } from './thread';

export function userMentioned(context: Context, thread: Thread, comment: Comment): AddressedNotice {
  return {
    to: exceptActor(context, comment.mentions),
    type: 'userMentioned',
    title: `إشارة إليك في «${thread.title}»`,
    body: `${context.actor.displayName}: ${comment.body}`,
    refType: thread.parentType,
    refId: thread.parentId,
  };
}

/** Whoever the comment mentions is told of that instead, so that nobody is told twice. */
export function commentAdded(context: Context, thread: Thread, comment: Comment): AddressedNotice {
  const followers = [thread.assigneeId, thread.createdBy]
    .filter((id) => id !== null)
    .filter((id) => !comment.mentions.includes(id));
  return {
    to: exceptActor(context, followers),
    type: 'commentAdded',
    title: `تعليق جديد على «${thread.title}»`,
    body: `${context.actor.displayName}: ${comment.body}`,
    refType: thread.parentType,
    refId: thread.parentId,
  };
}
