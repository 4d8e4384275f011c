import { array, type InferType } from 'yup';
import { limits } from '../limits';
import { exactly, id, requiredId, requiredText } from './fields';

export type CommentParentType = 'task' | 'ticket';

export const commentInputSchema = exactly({
  id,
  body: requiredText(limits.noteLength),
  /** The users who were picked. The body is never searched for names. */
  mentions: array(requiredId).max(limits.people, 'tooMany'),
});
export type CommentInput = InferType<typeof commentInputSchema>;

export interface Comment {
  id: string;
  parentType: CommentParentType;
  parentId: string;
  authorId: string;
  body: string;
  mentions: string[];
  at: string;
}
