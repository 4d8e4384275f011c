import type { Comment, CommentInput } from '@mizan/domain/api/comments';
import { useServerList, type LoadingList } from '../../data/reads';
import { useSend } from '../../data/writes';

export type Parent = Pick<Comment, 'parentType' | 'parentId'>;

const parentPaths = { task: '/tasks', ticket: '/tickets' };

function pathOf({ parentType, parentId }: Parent): string {
  return `${parentPaths[parentType]}/${parentId}/comments`;
}

export function useComments(parent: Parent): LoadingList<Comment> {
  return useServerList(pathOf(parent));
}

export function useAddComment(parent: Parent): (input: CommentInput) => Promise<Comment> {
  const send = useSend();
  return (input) => send('POST', pathOf(parent), input);
}
