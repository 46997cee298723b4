import type { User } from '../account';
import type { Stamp } from '../dates';
import type { AnyRecord, Kind } from '../entities';
import type { Refusal } from './admit';

export const MAX_PUSH_RECORDS = 500;

export interface Write {
  kind: Kind;
  record: AnyRecord;
}

/** A record as the server holds it. Revisions count up per user. */
export interface Change extends Write {
  revision: number;
}

export type PushResult = Change | { refusal: Refusal };

export interface PullPage {
  items: Change[];
  nextCursor: string;
  hasMore: boolean;
  /** The cursor is from before a restore: the device must send everything again. */
  reset: boolean;
  serverTime: Stamp;
  user: User;
}
