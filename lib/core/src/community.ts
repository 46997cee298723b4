import * as z from 'zod';
import { text } from './fields';

export const POST_TYPES = ['win', 'reflection'] as const;
export const TARGET_TYPES = ['post', 'comment'] as const;

export type PostType = (typeof POST_TYPES)[number];
/** What a report is about. */
export type TargetType = (typeof TARGET_TYPES)[number];

export const POSTS_PER_DAY = 20;
export const COMMENTS_PER_HOUR = 60;
export const FLAGS_PER_HOUR = 30;
export const FLAGS_TO_HIDE = 3;

export const postFields = z.object({ type: z.enum(POST_TYPES), text: text(1000) });
export const commentFields = z.object({ text: text(500) });
export const flagFields = z.object({ reason: text(300) });

// Also catches an address that is cut short, or that a keyboard has put spaces in.
const LIKE_AN_ADDRESS = /\S@\S|\S\s*@\s*\S+\.\s*\S/;

/** What other members see of a display name: nothing of one that is, or holds, an e-mail address. */
export function publicName(displayName: string | null): string | null {
  return displayName && !LIKE_AN_ADDRESS.test(displayName.normalize('NFKC')) ? displayName : null;
}
