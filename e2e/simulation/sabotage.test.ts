import * as merge from '@habit/core/sync/merge';
import { afterEach, expect, test, vi } from 'vitest';
import * as entry from '../../apps/mobile/data/store/entry';
import * as stamps from '../../apps/mobile/data/store/unchecked-stamps';
import * as storedValue from '../../apps/mobile/data/stored-value';
import { setUpSimulation } from './support';

const MAX_HISTORIES = 300;

const run = setUpSimulation();
const { answered, edited } = entry;
const { readValue } = storedValue;

/** Each breaks one rule of the real code. A simulation that still passed would prove nothing. */
const SABOTAGE = {
  'an answer clears the unsent mark of a newer edit': () =>
    vi
      .spyOn(entry, 'answered')
      .mockImplementation((stored, _sent, result) => answered(stored, stored.record, result)),
  'a pull overwrites an unsent write': () =>
    vi.spyOn(entry, 'received').mockImplementation((_stored, record) => ({ record })),
  'stamps keep the error of the clock': () =>
    vi.spyOn(stamps, 'withRightStamps').mockImplementation((record) => record),
  'a reorder is stamped as an edit': () =>
    vi
      .spyOn(entry, 'edited')
      .mockImplementation((stored, edit, clock) =>
        edited(stored, { ...edit, stamp: ['updatedAt', ...(edit.stamp ?? [])] }, clock),
      ),
  'the write that arrives last wins': () =>
    vi.spyOn(merge, 'mergeRecords').mockImplementation((_stored, incoming) => incoming),
  'a check-in that is replaced unseen is dropped': () =>
    vi.spyOn(merge, 'keepIfUnseen').mockReturnValue(null),
  'nothing is sent again after a restore': () =>
    vi.spyOn(entry, 'forgottenByServer').mockImplementation((stored) => stored),
  'a damaged value is not fetched again': () =>
    vi
      .spyOn(storedValue, 'readValue')
      .mockImplementation((storage, key) => readValue(storage, key)),
};

afterEach(() => vi.restoreAllMocks());

test.each(Object.entries(SABOTAGE))(
  'the simulation fails when %s',
  async (_, sabotage) => {
    sabotage();
    let faults = [];
    for (let seed = 1; seed <= MAX_HISTORIES && faults.length === 0; seed += 4)
      faults = await run(seed, seed + 3);
    expect(faults).not.toEqual([]);
  },
  600_000,
);
