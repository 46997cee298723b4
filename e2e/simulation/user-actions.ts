import {
  addDays,
  DEFAULT_AREAS,
  draftFrom,
  lastOpenMoment,
  localDateOf,
  taskCompletionId,
} from '@habit/core';
import type { Edit } from '../../apps/mobile/data/store/entry';
import type { RecordStore } from '../../apps/mobile/data/store/record-store';
import { liveRecord, recordsById } from '../../apps/mobile/data/store/selectors';
import { saveCheckIn } from '../../apps/mobile/features/check-in/save-check-in';
import type { Attempt, Ledger } from './ledger';
import { nextId } from './next-id';
import type { Random } from './random';

/** So few that devices keep meeting on the same records. */
const IDS = DEFAULT_AREAS.slice(0, 2).map(({ id }) => id);
const TASK_ID = IDS[0];
const QUESTIONS = {
  areas: IDS.map((areaId) => ({ areaId, target: 7, weight: 1 })),
  tasks: [{ id: TASK_ID }],
};

export interface Scene {
  store: RecordStore;
  random: Random;
  ledger: Ledger;
  /** The true time, and what the device's clock says. */
  now: number;
  deviceNow: number;
  /** A number that no other write of this history has. */
  serial: number;
}

function write(
  { store, ledger }: Scene,
  edit: Edit,
  ...parts: Omit<Attempt, 'key'>[]
): Promise<void> {
  const attempts = parts.map((part) => ({ key: `${edit.kind}/${edit.id}`, ...part }));
  return ledger.record(attempts, () => store.write(edit));
}

function editRecord(scene: Scene): Promise<void> {
  const { store, random, now, serial } = scene;
  const kind = random.pick(['areas', 'areas', 'triggers'] as const);
  const id = random.pick(IDS);
  const known = recordsById(store.state.getState(), kind).get(id);
  const name = `Name ${serial}`;
  if (!known) {
    const provisional = kind === 'areas' && random.chance(0.5);
    const at = provisional ? undefined : now;
    // The other tab may have just stored this area, and then only a stamp moves it.
    const stamp = kind === 'areas' && !provisional ? ['updatedAt', 'orderedAt'] : ['updatedAt'];
    return write(
      scene,
      { kind, id, fields: { name, target: 7, weight: 1, order: serial, provisional }, stamp },
      { part: 'content', value: name, at },
      { part: 'deleted', value: false },
      ...(kind === 'areas' ? [{ part: 'order', value: serial, at }] : []),
    );
  }
  if (known.deletedAt || random.chance(0.25)) {
    const stamp = known.deletedAt ? 'restoredAt' : 'deletedAt';
    const part = { part: 'deleted', value: !known.deletedAt, at: now };
    return write(scene, { kind, id, stamp: [stamp] }, part);
  }
  if (kind === 'areas' && random.chance(0.4)) {
    const part = { part: 'order', value: serial, at: now, over: known.order };
    return write(scene, { kind, id, fields: { order: serial }, stamp: ['orderedAt'] }, part);
  }
  const part = { part: 'content', value: name, at: now, over: known.name };
  return write(scene, { kind, id, fields: { name } }, part);
}

function tickTask(scene: Scene): Promise<void> {
  const id = taskCompletionId(localDateOf(scene.deviceNow), TASK_ID);
  const done = scene.random.chance(0.7);
  const part = { part: 'content', value: done, at: scene.now };
  return write(scene, { kind: 'taskCompletions', id, fields: { done } }, part);
}

/** Opens the form or comes back to a draft, perhaps one whose date has closed, and mostly saves it. */
async function checkIn({ store, random, ledger, now, deviceNow, serial }: Scene): Promise<void> {
  const drafts = store.drafts.state.getState();
  const today = localDateOf(deviceNow);
  const date = random.pick([today, today, addDays(today, -1), ...Object.keys(drafts)]);
  const saved = liveRecord(store.state.getState(), 'checkIns', date);
  // The form's mistake remembers, through drafts and kills, which check-in it was filled from.
  const begun = drafts[date] ?? { ...draftFrom(saved), mistakes: saved?.wins ?? [] };
  const win = `Win ${serial}`;
  const scores = Object.fromEntries(IDS.map((id) => [id, random.below(11)]));
  const draft = { ...begun, scores, mood: 3, wins: [win] };
  await store.drafts.put(date, draft);
  if (random.chance(0.25)) return;
  nextId.value = `version-${serial}`;
  await ledger.record(
    [
      {
        key: `checkIns/${date}`,
        part: 'content',
        value: win,
        at: Math.min(now, lastOpenMoment(date)),
        over: saved?.wins[0],
        basedOn: draft.mistakes[0],
      },
      { key: `taskCompletions/${taskCompletionId(date, TASK_ID)}`, part: 'content', value: false },
    ],
    () => saveCheckIn(store, date, draft, QUESTIONS),
  );
}

export function actAsUser(scene: Scene): Promise<void> {
  return scene.random.pick([editRecord, editRecord, editRecord, checkIn, checkIn, tickTask])(scene);
}
