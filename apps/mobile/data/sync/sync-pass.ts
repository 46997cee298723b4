import {
  keepIfUnseen,
  KINDS,
  MAX_PUSH_RECORDS,
  MINUTE_MS,
  takesASlot,
  type CheckIn,
  type PullPage,
  type PushResult,
  type Write,
} from '@habit/core';
import { parseBucketName } from '../store/buckets';
import {
  answered,
  forgottenByServer,
  received,
  withCheckedStamps,
  type Entry,
} from '../store/entry';
import type { EntryChange, RecordStore } from '../store/record-store';
import { unsentEntries, type UnsentEntry } from '../store/selectors';

/** Characters of JSON; at three bytes each, still under the server's limit for a body. */
const MAX_PUSH_LENGTH = 600_000;
export const MAX_ROUND_TRIP_MS = 2 * MINUTE_MS;

export interface SyncApi {
  pull(cursor: string | undefined): Promise<PullPage>;
  push(writes: Write[]): Promise<PushResult[]>;
}

function changeOf(
  { kind, record }: Write,
  change: (entry: Entry) => Entry | undefined,
): EntryChange {
  return { kind, id: record.id, change: (entry) => entry && change(entry) };
}

function everyRecord(store: RecordStore): Write[] {
  return Object.entries(store.state.getState().buckets).flatMap(([name, bucket]) =>
    Object.values(bucket).map(({ record }) => ({ kind: parseBucketName(name).kind, record })),
  );
}

/** In the order of kinds, so that a replaced check-in is stored before the one that replaces it. */
function arrivals(writes: Write[]): EntryChange[] {
  return KINDS.flatMap((kind) => writes.filter((write) => write.kind === kind)).map(
    ({ kind, record }) => ({ kind, id: record.id, change: (entry) => received(entry, record) }),
  );
}

/** The server keeps a check-in that lost. So does its device, at once, in case the server is restored. */
function keptOf({ kind, record }: Write, result: PushResult): Write[] {
  if (kind !== 'checkIns' || 'refusal' in result) return [];
  const kept = keepIfUnseen(record as CheckIn, result.record as CheckIn);
  return kept ? [{ kind: 'replacedCheckIns', record: kept }] : [];
}

const deviceTime = (store: RecordStore): number => {
  const { now, offset } = store.clock();
  return now - offset;
};

/** The server read its clock between asking and hearing. An offset that fits is left as it is. */
async function learnClock(store: RecordStore, page: PullPage, askedAt: number): Promise<boolean> {
  const heardAt = deviceTime(store);
  // The app was suspended, or its clock was set, while it waited.
  if (heardAt < askedAt || heardAt - askedAt > MAX_ROUND_TRIP_MS) return false;
  const serverTime = Date.parse(page.serverTime);
  const { offset } = store.clock();
  const clockOffset = Math.min(Math.max(offset, serverTime - heardAt), serverTime - askedAt);
  if (clockOffset !== offset)
    await store.changePosition((position) => ({ ...position, clockOffset }));
  return true;
}

/** The cursor is stored last, so after a crash the page is simply taken again. */
async function storePage(
  store: RecordStore,
  page: PullPage,
  cursor: string | undefined,
): Promise<void> {
  if (page.reset)
    await store.changeEntries(
      everyRecord(store).map((write) => changeOf(write, forgottenByServer)),
    );
  await store.changeEntries(arrivals(page.items));
  if (page.nextCursor === cursor) return;
  // Another tab may be further on, or a value that was set aside may have asked for everything again.
  await store.changePosition((position) =>
    position.cursor === cursor ? { ...position, cursor: page.nextCursor } : position,
  );
}

/** Parents go first, and whatever frees a slot of a limit goes before what takes one. */
function inSendingOrder(a: UnsentEntry, b: UnsentEntry): number {
  return (
    KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind) ||
    Number(takesASlot(a.record)) - Number(takesASlot(b.record)) ||
    Date.parse(a.record.createdAt) - Date.parse(b.record.createdAt)
  );
}

function inBatches(writes: Write[]): Write[][] {
  const batches: Write[][] = [];
  let length = Infinity;
  for (const write of writes) {
    const own = JSON.stringify(write).length;
    if (length + own > MAX_PUSH_LENGTH || batches.at(-1)?.length === MAX_PUSH_RECORDS) {
      batches.push([]);
      length = 0;
    }
    batches.at(-1)?.push(write);
    length += own;
  }
  return batches;
}

async function pushUnsent(store: RecordStore, api: SyncApi): Promise<boolean> {
  const waiting = (): UnsentEntry[] =>
    unsentEntries(store.state.getState()).filter(({ unsent }) => !unsent.refusal);
  const unchecked = waiting().filter(({ unsent }) => unsent.unchecked);
  await store.changeEntries(
    unchecked.map((write) => changeOf(write, (entry) => withCheckedStamps(entry, store.clock()))),
  );

  const batches = inBatches(
    waiting()
      // What was written just now waits for the next round.
      .filter(({ unsent }) => !unsent.unchecked)
      .sort(inSendingOrder)
      .map(({ kind, record }) => ({ kind, record })),
  );
  for (const batch of batches) {
    const results = await api.push(batch);
    await store.changeEntries([
      ...arrivals(batch.flatMap((write, index) => keptOf(write, results[index]!))),
      ...batch.map((write, index) =>
        changeOf(write, (entry) => answered(entry, write.record, results[index]!)),
      ),
    ]);
  }
  return batches.length > 0;
}

/** Pulls first, to learn the server's clock and epoch; unsent work then goes before older history. */
export async function syncOnce(store: RecordStore, api: SyncApi): Promise<void> {
  await store.loadHistory();
  let more = true;
  while (more) {
    const { cursor } = await store.readPosition();
    const askedAt = deviceTime(store);
    const page = await api.pull(cursor);
    const clockIsKnown = await learnClock(store, page, askedAt);
    await storePage(store, page, cursor);
    more =
      !clockIsKnown ||
      (await pushUnsent(store, api)) ||
      page.hasMore ||
      (await store.readPosition()).cursor !== page.nextCursor;
  }
}
