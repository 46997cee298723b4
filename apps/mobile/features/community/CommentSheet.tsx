import { createComment } from '@habit/contract/client';
import type { ReactElement } from 'react';
import { usePublish } from './use-publish';
import { WriteSheet, type WriteProps } from './WriteSheet';

export function CommentSheet({ postId, ...sheet }: WriteProps & { postId: string }): ReactElement {
  const publish = usePublish<{ text: string }>((body) => createComment(postId, body));
  return (
    <WriteSheet kind="comment" onSend={(text, newName) => publish({ text }, newName)} {...sheet} />
  );
}
