import { isLive, type CheckIn, type LocalDate, type ScoresByDate } from '@habit/core';
import { parseBucketName, type Bucket, type Buckets } from './buckets';

const DAY_NUMBERS = Array.from({ length: 31 }, (_, index) => String(index + 1).padStart(2, '0'));

/**
 * The scores, with each month of check-ins among the buckets taken from its bucket. They are the
 * same object if nothing differs, so that loading or syncing known days draws nothing again.
 */
export function scoresWith(scores: ScoresByDate, buckets: Buckets): ScoresByDate {
  let next: Record<LocalDate, number> | undefined;
  for (const [name, bucket] of Object.entries(buckets)) {
    const { kind, month } = parseBucketName(name);
    if (kind !== 'checkIns') continue;
    for (const date of DAY_NUMBERS.map((day) => `${month}-${day}`)) {
      const record = (bucket as Bucket<CheckIn>)[date]?.record;
      const score = record && isLive(record) ? record.overallScore : undefined;
      if (score === scores[date]) continue;
      next ??= { ...scores };
      if (score === undefined) delete next[date];
      else next[date] = score;
    }
  }
  return next ?? scores;
}
