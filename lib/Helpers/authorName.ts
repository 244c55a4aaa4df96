import type {Post} from '../../types/post';

export const getAuthorName = ({
  authorName,
  authorHandle,
}: Pick<Post, 'authorName' | 'authorHandle'>): string =>
  authorName || authorHandle || 'Unknown author';
