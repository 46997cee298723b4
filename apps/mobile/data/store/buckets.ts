import { entities, monthOf, type AnyRecord, type Kind } from '@habit/core';
import type { Entry } from './entry';

/** The entries that are stored as one value: a whole kind, or one month of a dated kind. */
export type Bucket<R extends AnyRecord = AnyRecord> = Readonly<Record<string, Entry<R>>>;
export type Buckets = Readonly<Record<string, Bucket>>;

export function bucketName(kind: Kind, id: string): string {
  return entities[kind].dated ? `${kind}/${monthOf(id)}` : kind;
}

export function parseBucketName(name: string): { kind: Kind; month: string | undefined } {
  const [kind, month] = name.split('/');
  return { kind: kind as Kind, month };
}
