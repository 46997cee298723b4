import {
  KINDS,
  MAX_PUSH_RECORDS,
  takesASlot,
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

/** The cursor is stored last, so after a crash the page is simply taken again. */
async function pullPage(store: RecordStore, api: SyncApi): Promise<PullPage> {
  const { cursor } = await store.readPosition();
  const page = await api.pull(cursor);
  const { now, offset } = store.clock();
  // Taken on arrival, the offset errs towards the past, where the server refuses nothing.
  const clockOffset = Date.parse(page.serverTime) - (now - offset);
  if (page.reset)
    await store.changeEntries(
      everyRecord(store).map((write) => changeOf(write, forgottenByServer)),
    );
  await store.changeEntries(
    page.items.map((change) => ({
      kind: change.kind,
      id: change.record.id,
      change: (entry) => received(entry, change),
    })),
  );
  await store.changePosition((position) => ({
    clockOffset,
    cursor: position.cursor === cursor ? page.nextCursor : position.cursor,
  }));
  return page;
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
      .sort(inSendingOrder)
      .map(({ kind, record }) => ({ kind, record })),
  );
  for (const batch of batches) {
    const results = await api.push(batch);
    await store.changeEntries(
      batch.map((write, index) =>
        changeOf(write, (entry) => answered(entry, write.record, results[index]!)),
      ),
    );
  }
  return batches.length > 0;
}

/** Pulls first, to learn the server's clock and epoch; unsent work then goes before older history. */
export async function syncOnce(store: RecordStore, api: SyncApi): Promise<void> {
  await store.loadHistory();
  let more = true;
  while (more) {
    const { hasMore } = await pullPage(store, api);
    more = (await pushUnsent(store, api)) || hasMore;
  }
}
