import {
  KINDS,
  parseRecord,
  replacedCheckInId,
  type AdmissionContext,
  type AnyRecord,
  type CheckIn,
  type Kind,
  type PushResult,
  type Write,
} from '@habit/core';
import type { Query } from '@habit/db/database';
import { missingAccount } from '../auth/accounts';
import type { Context } from '../context';
import { ApiError } from '../http/errors';
import { planWrites, type Plan, type Snapshot } from './plan-writes';
import { commitSql, snapshotSql } from './write-sql';

export interface SentWrite {
  kind: Kind;
  record: Record<string, unknown>;
}

function kindsOf(writes: readonly Write[]): Kind[] {
  return KINDS.filter((kind) => writes.some((write) => write.kind === kind));
}

async function readSnapshot(
  query: Query,
  userId: string,
  writes: readonly Write[],
): Promise<Snapshot | undefined> {
  // A check-in that is sent again may have been kept as replaced the first time.
  const wanted = writes.flatMap((write): Write[] =>
    write.kind === 'checkIns'
      ? [
          write,
          {
            kind: 'replacedCheckIns',
            record: {
              ...write.record,
              id: replacedCheckInId(write.record as CheckIn),
            } as AnyRecord,
          },
        ]
      : [write],
  );
  const kinds = wanted.length > 0 ? kindsOf(wanted) : KINDS;
  const [row] = await query<{ snapshot: Snapshot }>(snapshotSql(kinds), [
    userId,
    ...kinds.map((kind) =>
      wanted.filter((write) => write.kind === kind).map(({ record }) => record.id),
    ),
  ]);
  return row?.snapshot;
}

/** Stores the plan in one statement, unless another write has moved the user's revision on. */
async function commit(
  query: Query,
  userId: string,
  readAt: number,
  { changes, revision }: Plan,
): Promise<boolean> {
  if (changes.length === 0) return true;
  const kinds = kindsOf(changes);
  const rowsOf = (kind: Kind): object[] =>
    changes
      .filter((change) => change.kind === kind)
      .map((change) => ({ ...change.record, revision: change.revision }));
  const moved = await query(commitSql(kinds), [
    userId,
    readAt,
    revision,
    ...kinds.map((kind) => JSON.stringify(rowsOf(kind))),
  ]);
  return moved.length > 0;
}

async function writeValid(
  context: Context,
  userId: string,
  writes: readonly Write[],
  overLimit: AdmissionContext['overLimit'],
): Promise<PushResult[]> {
  async function attempt(query: Query): Promise<PushResult[] | undefined> {
    const snapshot = await readSnapshot(query, userId, writes);
    if (!snapshot) return undefined;
    const plan = planWrites(snapshot, writes, { now: context.now(), overLimit });
    return (await commit(query, userId, snapshot.revision, plan)) ? plan.results : undefined;
  }

  // One user's writes rarely meet, so the first try holds no lock between its two statements.
  const results =
    (await attempt(context.database.query)) ??
    (await context.database.transaction(async (query) => {
      await query('select from users where id = $1 for no key update', [userId]);
      return attempt(query);
    }));
  if (!results) throw await missingAccount(context, userId);
  return results;
}

/** The one way in for personal records. A refused write doesn't hold up the others. */
export async function writeRecords(
  context: Context,
  userId: string,
  sent: readonly SentWrite[],
  overLimit: AdmissionContext['overLimit'],
): Promise<PushResult[]> {
  const checked = sent.map(({ kind, record }) => ({ kind, parsed: parseRecord(kind, record) }));
  const valid = checked.flatMap(({ kind, parsed }) =>
    parsed.ok ? [{ kind, record: parsed.value }] : [],
  );
  const results = await writeValid(context, userId, valid, overLimit);
  let next = 0;
  return checked.map(({ parsed }) =>
    parsed.ok
      ? results[next++]!
      : { refusal: { code: 'invalid', message: parsed.message, fields: parsed.fields } },
  );
}

/** Writes one record for a request that can be told no. */
export async function writeRecord(
  context: Context,
  userId: string,
  sent: SentWrite,
): Promise<AnyRecord> {
  const result = (await writeRecords(context, userId, [sent], 'refuse'))[0]!;
  if ('refusal' in result)
    throw new ApiError(result.refusal.code === 'needs_pro' ? 403 : 422, result.refusal);
  return result.record;
}
