import { commentFields, flagFields, postFields, TARGET_TYPES } from '@habit/core/community';
import { id } from '@habit/core/fields';
import * as z from 'zod';
import { pageOf, pageQuery, type Operation } from '../operation';
import {
  blockSchema,
  commentSchema,
  postSchema,
  queueStatus,
  reportedItemSchema,
} from './community-shapes';

const params = z.object({ id });
const retryId = { id: id.optional().describe('Sending the same id and text again adds nothing') };
const onPost = { params, response: postSchema };
const postList = { method: 'get', query: pageQuery, response: pageOf(postSchema) } as const;
const report = { method: 'post', params, body: flagFields } as const;

export const communityOperations = {
  listPosts: { ...postList, path: '/posts', summary: 'The feed, newest first' },
  listBookmarks: {
    ...postList,
    path: '/bookmarks',
    summary: 'Bookmarked posts, latest mark first',
  },
  createPost: {
    method: 'post',
    path: '/posts',
    summary: 'Post under your display name',
    body: postFields.extend(retryId),
    response: postSchema,
  },
  getPost: { ...onPost, method: 'get', path: '/posts/{id}', summary: 'One post' },
  deletePost: { method: 'delete', path: '/posts/{id}', summary: 'Delete your post', params },

  likePost: { ...onPost, method: 'put', path: '/posts/{id}/like', summary: 'Like a post' },
  unlikePost: { ...onPost, method: 'delete', path: '/posts/{id}/like', summary: 'Remove a like' },
  bookmarkPost: {
    ...onPost,
    method: 'put',
    path: '/posts/{id}/bookmark',
    summary: 'Bookmark a post',
  },
  unbookmarkPost: {
    ...onPost,
    method: 'delete',
    path: '/posts/{id}/bookmark',
    summary: 'Remove a bookmark',
  },

  listComments: {
    method: 'get',
    path: '/posts/{id}/comments',
    summary: "A post's comments, newest first",
    params,
    query: pageQuery,
    response: pageOf(commentSchema),
  },
  createComment: {
    method: 'post',
    path: '/posts/{id}/comments',
    summary: 'Comment under your display name',
    params,
    body: commentFields.extend(retryId),
    response: commentSchema,
  },
  deleteComment: {
    method: 'delete',
    path: '/comments/{id}',
    summary: 'Delete your comment',
    params,
  },

  flagPost: { ...report, path: '/posts/{id}/flags', summary: 'Report a post' },
  flagComment: { ...report, path: '/comments/{id}/flags', summary: 'Report a comment' },

  listBlocks: {
    method: 'get',
    path: '/blocks',
    summary: 'The members whom you have blocked',
    query: pageQuery,
    response: pageOf(blockSchema),
  },
  blockMember: { method: 'put', path: '/blocks/{id}', summary: 'Block a member', params },
  unblockMember: { method: 'delete', path: '/blocks/{id}', summary: 'Unblock a member', params },

  listReported: {
    method: 'get',
    path: '/moderation',
    summary: 'For moderators: what is waiting, oldest first, or was hidden, newest first',
    query: pageQuery.extend({ status: queueStatus.default('waiting') }),
    response: pageOf(reportedItemSchema),
  },
  reviewItem: {
    method: 'put',
    path: '/moderation/{targetType}/{id}',
    summary: 'For moderators: hide or restore an item, and close its reports',
    params: z.object({ targetType: z.enum(TARGET_TYPES), id }),
    body: z.object({ hidden: z.boolean() }),
  },
} satisfies Record<string, Operation>;
