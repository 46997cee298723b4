import { expect, test } from 'vitest';
import { setUpSimulation } from './support';

const HISTORIES = Number(process.env.HISTORIES ?? 100);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const PER_TEST = 50;

const run = setUpSimulation();
const end = FIRST_SEED + HISTORIES;

for (let first = FIRST_SEED; first < end; first += PER_TEST) {
  const last = Math.min(first + PER_TEST, end) - 1;
  test(`histories ${first} to ${last}: devices end equal to the server and nothing saved is lost`, async () => {
    const faults = await run(first, last);
    expect(faults, faults.join('\n')).toEqual([]);
  }, 600_000);
}
