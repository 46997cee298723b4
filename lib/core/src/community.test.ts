import { expect, test } from 'vitest';
import { publicName } from './community';
import { toStamp } from './dates';
import { nextMidnight } from './posting-day';

test.each(['Ada', 'Dr. Ada L.', '@ada.runs', 'Ada @ home', '李明'])('%s is shown', (name) => {
  expect(publicName(name)).toBe(name);
});

test.each([
  '',
  'ada@example.com',
  'Ada <ada@example.com>',
  'ada@gmail',
  'ada @ example. com',
  'ada＠example.com',
])('"%s" is not shown', (name) => expect(publicName(name)).toBeNull());

test.each([
  ['UTC', '2027-01-06T00:00:00Z', '2027-01-07T00:00'],
  ['Asia/Kathmandu', '2027-01-06T18:14:59Z', '2027-01-06T18:15'],
  // A day of 23 hours, and one whose midnight the clocks skip.
  ['Europe/Berlin', '2027-03-27T23:00:00Z', '2027-03-28T22:00'],
  ['America/Havana', '2027-03-13T20:00:00Z', '2027-03-14T05:00'],
])('in %s, the day of %s ends at %s', (zone, now, end) => {
  expect(toStamp(nextMidnight(Date.parse(now), zone))).toBe(`${end}:00.000Z`);
});
