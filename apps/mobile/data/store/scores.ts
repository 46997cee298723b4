import { isLive, monthOf, type CheckIn, type ScoresByDate } from '@habit/core';
import { parseBucketName, type Bucket, type Buckets } from './buckets';

/** The scores, with each month of check-ins among the buckets taken from its bucket. */
export function scoresWith(scores: ScoresByDate, buckets: Buckets): ScoresByDate {
  const months = Object.entries(buckets).filter(
    ([name]) => parseBucketName(name).kind === 'checkIns',
  );
  if (months.length === 0) return scores;
  const replaced = new Set(months.map(([name]) => parseBucketName(name).month));
  const next = Object.fromEntries(
    Object.entries(scores).filter(([date]) => !replaced.has(monthOf(date))),
  );
  for (const { record } of months.flatMap(([, bucket]) =>
    Object.values(bucket as Bucket<CheckIn>),
  )) {
    if (isLive(record)) next[record.date] = record.overallScore;
  }
  return next;
}
