import type { Db } from '@habit/db/database';
import { posts } from '@habit/db/schema/posts';
import { eq, sql } from 'drizzle-orm';

/** For a post that the transaction has locked. */
export async function changeCount(
  tx: Db,
  postId: string,
  count: 'likeCount' | 'commentCount',
  by: 1 | -1,
): Promise<void> {
  await tx
    .update(posts)
    .set({ [count]: sql`${posts[count]} + ${by}` })
    .where(eq(posts.id, postId));
}
