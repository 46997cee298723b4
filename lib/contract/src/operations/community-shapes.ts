import { POST_TYPES, TARGET_TYPES } from '@habit/core/community';
import { id, stamp } from '@habit/core/fields';
import * as z from 'zod';

const memberName = z.string().nullable().describe('Null if there is no name that may be shown');

const content = z.object({
  id,
  authorId: id,
  authorName: memberName,
  text: z.string(),
  createdAt: stamp,
});

export const postSchema = content.extend({
  type: z.enum(POST_TYPES),
  likeCount: z.int(),
  commentCount: z.int(),
  liked: z.boolean(),
  bookmarked: z.boolean(),
});

export const commentSchema = content.extend({ postId: id });

export const reportedItemSchema = content.extend({
  targetType: z.enum(TARGET_TYPES),
  hidden: z.boolean(),
  reasons: z.array(z.string()),
});

export const blockSchema = z.object({ id, name: memberName, createdAt: stamp });

export const queueStatus = z.enum(['waiting', 'hidden']);

export type Content = z.output<typeof content>;
export type Post = z.output<typeof postSchema>;
export type Comment = z.output<typeof commentSchema>;
export type ReportedItem = z.output<typeof reportedItemSchema>;
export type Block = z.output<typeof blockSchema>;
export type QueueStatus = z.output<typeof queueStatus>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
