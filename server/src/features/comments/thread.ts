import type { CommentParentType } from '@mizan/domain/api/comments';

/** A task or a ticket that the actor may read, as its comments know it. */
export interface Thread {
  parentType: CommentParentType;
  parentId: string;
  title: string;
  assigneeId: string | null;
  createdBy: string;
}
