import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createSyncScheduler } from './scheduler';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a failing sync is retried ever more rarely, at least every five minutes, until it stops', async () => {
  const times = [];
  const scheduler = createSyncScheduler(async () => {
    times.push(Date.now());
    throw new Error('Offline');
  });
  expect(await scheduler.syncNow()).toBe(false);
  await vi.advanceTimersByTimeAsync(3_600_000);
  const pauses = times.slice(1).map((time, index) => time - times[index]);
  expect(pauses[0]).toBeLessThanOrEqual(2000);
  expect(pauses.at(-1)).toBeGreaterThanOrEqual(150_000);
  expect(Math.max(...pauses)).toBeLessThanOrEqual(300_000);
  scheduler.stop();
  expect(vi.getTimerCount()).toBe(0);
});

test('calls during a pass make one more pass, and a long one counts as slow', async () => {
  const pass = vi.fn(() => new Promise((resolve) => setTimeout(resolve, 5000)));
  const { syncNow, status } = createSyncScheduler(pass);
  void syncNow();
  await vi.advanceTimersByTimeAsync(1000);
  expect(status.getState().slow).toBe(false);
  const later = Promise.all([syncNow(), syncNow()]);
  await vi.advanceTimersByTimeAsync(1000);
  expect(status.getState().slow).toBe(true);
  await vi.runAllTimersAsync();
  expect(await later).toEqual([true, true]);
  expect(pass).toHaveBeenCalledTimes(2);
  expect(status.getState().slow).toBe(false);
});
