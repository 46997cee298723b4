import {
  admit,
  isSameRecord,
  keepIfUnseen,
  KINDS,
  type AdmissionContext,
  type AnyRecord,
  type Change,
  type CheckIn,
  type Kind,
  type Membership,
  type PushResult,
  type Write,
} from '@habit/core';

/** What the writes are judged against, as read at `revision`. */
export interface Snapshot extends Membership {
  revision: number;
  stored: Change[];
}

export interface Plan {
  results: PushResult[];
  /** The rows to store, each with a revision of its own. */
  changes: Change[];
  revision: number;
}

export function planWrites(
  snapshot: Snapshot,
  writes: readonly Write[],
  rules: Pick<AdmissionContext, 'now' | 'overLimit'>,
): Plan {
  const stored = Object.fromEntries(KINDS.map((kind) => [kind, new Map()])) as Record<
    Kind,
    Map<string, AnyRecord>
  >;
  const standing = new Map<string, Change>();
  let { revision } = snapshot;

  function remember(change: Change): Change {
    stored[change.kind].set(change.record.id, change.record);
    standing.set(`${change.kind}/${change.record.id}`, change);
    return change;
  }

  function apply({ kind, record: incoming }: Write): PushResult {
    const admission = admit(kind, incoming, { ...rules, member: snapshot, stored: stored[kind] });
    if ('refusal' in admission) return admission;
    const { record } = admission;
    const before = standing.get(`${kind}/${record.id}`);
    if (kind === 'checkIns' && before) {
      for (const version of [before.record, incoming]) {
        const kept = keepIfUnseen(version as CheckIn, record as CheckIn);
        if (kept) apply({ kind: 'replacedCheckIns', record: kept });
      }
    }
    return before && isSameRecord(before.record, record)
      ? before
      : remember({ kind, record, revision: ++revision });
  }

  snapshot.stored.forEach(remember);
  const results = writes.map(apply);
  return {
    results,
    revision,
    changes: [...standing.values()].filter((change) => change.revision > snapshot.revision),
  };
}
