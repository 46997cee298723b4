// A client of the upsert routes knows nothing of sync. It leaves out the fields that it has never
// heard of, or sends a record back with the bookkeeping of the save that it read.
import * as z from 'zod';
import { lineageOf } from './check-in-form';
import type { Kind } from './entities';
import { checkInSchema } from './entities/check-in';
import { stamp } from './fields';

type Sent = Record<string, unknown>;

/** Their defaults would undo what the user did in the app. */
const KEPT_IF_LEFT_OUT: Partial<Record<Kind, string>> = {
  areas: 'emoji',
  tasks: 'startDate',
  goals: 'imagePath',
};

const { version, seenVersions } = checkInSchema.shape;
const earlierSave = z.object({ version, seenVersions });
const orderStamps = z.object({ orderedAt: stamp, updatedAt: stamp });

export function drawsOnStored(kind: Kind): boolean {
  return kind in KEPT_IF_LEFT_OUT;
}

function orderOf(sent: Sent, stored: Sent | undefined): Sent {
  if (stored && sent.order === undefined)
    return { order: stored.order, orderedAt: stored.orderedAt };
  const { data } = orderStamps.safeParse(sent);
  const moved = data && data.orderedAt < data.updatedAt && sent.order !== stored?.order;
  return moved ? { orderedAt: data.updatedAt } : {};
}

/** What is invalid passes unchanged, for `parseRecord` to refuse. */
function bookkeeping(kind: Kind, sent: Sent, stored: Sent | undefined): Sent {
  switch (kind) {
    case 'areas':
      return { ...orderOf(sent, stored), ...(!sent.archived && { archivedOverLimit: false }) };
    case 'rules':
      return sent.active === false ? {} : { archivedOverLimit: false };
    case 'checkIns': {
      const isEdit = sent.version !== undefined && sent.version !== sent.updatedAt;
      const read = isEdit && earlierSave.safeParse(sent).data;
      return read ? { version: sent.updatedAt, seenVersions: lineageOf(read) } : {};
    }
    default:
      return {};
  }
}

/** The record as a deliberate save, made at its `updatedAt` by someone who had seen its `version`. */
export function asPlainWrite(kind: Kind, sent: Sent, stored: Sent | undefined): Sent {
  const kept = KEPT_IF_LEFT_OUT[kind];
  return {
    ...(kept && stored && { [kept]: stored[kept] }),
    ...sent,
    ...bookkeeping(kind, sent, stored),
    provisional: false,
  };
}
