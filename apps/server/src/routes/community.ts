import { communityOperations as operations } from '@habit/contract/operations/community';
import type { Account } from '../auth/accounts';
import { addBlock, readBlocks, removeBlock } from '../community/blocks';
import { addComment, readComments, removeComment } from '../community/comments';
import { addFlag, review } from '../community/flags';
import { setMark } from '../community/marks';
import { addPost, readBookmarks, readFeed, readPost, removePost } from '../community/posts';
import { readQueue } from '../community/queue';
import type { Context } from '../context';
import { notFound } from '../http/errors';
import { route, type Route } from '../http/route';

const MARK_ROUTES = [
  [operations.likePost, 'like', true],
  [operations.unlikePost, 'like', false],
  [operations.bookmarkPost, 'bookmark', true],
  [operations.unbookmarkPost, 'bookmark', false],
] as const;

const FLAG_ROUTES = [
  [operations.flagPost, 'post'],
  [operations.flagComment, 'comment'],
] as const;

// Not a 403, which tells the app to offer Pro.
function requireModerator({ isModerator }: Account): void {
  if (!isModerator) throw notFound('This is for moderators only');
}

export function communityRoutes(context: Context): Route[] {
  const { db } = context;
  return [
    route(operations.listPosts, ({ account, query }) => readFeed(db, account.id, query.cursor)),
    route(operations.listBookmarks, ({ account, query }) =>
      readBookmarks(db, account.id, query.cursor),
    ),
    route(operations.createPost, ({ account, body }) => addPost(context, account, body)),
    route(operations.getPost, ({ account, params }) => readPost(db, account.id, params.id)),
    route(operations.deletePost, ({ account, params }) => removePost(db, account.id, params.id)),

    ...MARK_ROUTES.map(([operation, mark, on]) =>
      route(operation, ({ account, params }) =>
        setMark(context, account.id, { postId: params.id, mark, on }),
      ),
    ),

    route(operations.listComments, ({ account, params, query }) =>
      readComments(db, account.id, params.id, query.cursor),
    ),
    route(operations.createComment, ({ account, params, body }) =>
      addComment(context, account, { ...body, postId: params.id }),
    ),
    route(operations.deleteComment, ({ account, params }) =>
      removeComment(db, account.id, params.id),
    ),

    ...FLAG_ROUTES.map(([operation, targetType]) =>
      route(operation, ({ account, params, body }) =>
        addFlag(context, account.id, { targetType, id: params.id }, body.reason),
      ),
    ),

    route(operations.listBlocks, ({ account, query }) => readBlocks(db, account.id, query.cursor)),
    route(operations.blockMember, ({ account, params }) =>
      addBlock(context, account.id, params.id),
    ),
    route(operations.unblockMember, ({ account, params }) =>
      removeBlock(db, account.id, params.id),
    ),

    route(operations.listReported, ({ account, query }) => {
      requireModerator(account);
      return readQueue(db, query.status, query.cursor);
    }),
    route(operations.reviewItem, ({ account, params, body }) => {
      requireModerator(account);
      return review(db, params, body.hidden);
    }),
  ];
}
