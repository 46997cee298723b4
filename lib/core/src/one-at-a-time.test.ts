import { expect, test } from 'vitest';
import { oneAtATime } from './one-at-a-time';

test('calls during a run share the next, which begins when that one has ended, even by failing', async () => {
  const runs = [];
  const ask = oneAtATime(() => new Promise((resolve, reject) => runs.push({ resolve, reject })));
  const first = ask();
  await expect.poll(() => runs).toHaveLength(1);
  const later = Promise.all([ask(), ask()]);
  await new Promise(setImmediate);
  expect(runs).toHaveLength(1);

  runs[0].reject(new Error('Offline'));
  await expect(first).rejects.toThrow('Offline');
  await expect.poll(() => runs).toHaveLength(2);
  runs[1].resolve('second');
  expect(await later).toEqual(['second', 'second']);
  expect(runs).toHaveLength(2);
});
