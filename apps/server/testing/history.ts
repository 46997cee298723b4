import {
  DEFAULT_AREAS,
  isScheduledOn,
  lastDates,
  MAX_PUSH_RECORDS,
  taskCompletionId,
  weekdayOf,
  type LocalDate,
  type PushResult,
  type Schedule,
} from '@habit/core';
import { randomUUID } from 'node:crypto';
import type { SentWrite } from '../src/sync/write-records';
import type { ApiClient } from './api-client';

const AREA_NAMES = [
  'Sleep',
  'Deep Work',
  'Nutrition',
  'Thinking',
  'Goal Recall',
  'Wealth',
  'Fitness',
  'Family',
  'Reading',
  'Calm',
];
const AREA_EMOJI = [...DEFAULT_AREAS.map(({ emoji }) => emoji), '💪', '🏡', '📚', '🧘'];
const RULES = ['No phone in bed', 'Walk after lunch', 'No coffee after 14:00'];
const TASKS = [
  'Read 20 pages',
  'Strength training',
  'Review the budget',
  'Stretch for ten minutes',
];
const TRIGGERS = [
  { name: 'Late scrolling', response: 'Charge the phone in the kitchen.' },
  { name: 'Stress at work', response: 'Take a five-minute walk before answering.' },
];
const WINS = [
  'Finished the first draft',
  'Cooked instead of ordering in',
  'Ran 5 km',
  'Called an old friend',
  'Two hours without distractions',
];
const MISTAKES = ['Stayed up too late', 'Skipped lunch', 'Checked mail all morning'];
const SCHEDULES = [
  { recurrence: 'daily', weekday: null, moreWeekdays: [], monthDay: null },
  { recurrence: 'weekly', weekday: 1, moreWeekdays: [3, 5], monthDay: null },
  { recurrence: 'monthly', weekday: null, moreWeekdays: [], monthDay: 1 },
] satisfies Omit<Schedule, 'startDate'>[];

export interface HistoryShape {
  /** The date of the last check-in. */
  until: LocalDate;
  days: number;
  areas?: number;
  rules?: number;
  tasks?: number;
  triggers?: 0 | 1 | 2;
  /** The share of days without a check-in. */
  missed?: number;
  seed?: number;
}

function named(names: string[], index: number): string {
  return index < names.length ? names[index]! : `${names[index % names.length]} ${index + 1}`;
}

/** Made-up records of one account, with slow waves and weaker Sundays so that charts have a shape. */
export function generateHistory({
  until,
  days,
  areas = 6,
  rules = 3,
  tasks = 4,
  triggers = 2,
  missed = 0,
  seed = 1,
}: HistoryShape): SentWrite[] {
  let state = seed;
  const random = (): number => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const sometimes = (lines: string[], chance: number): string[] =>
    random() < chance ? [lines[Math.floor(random() * lines.length)]!] : [];
  const dates = lastDates(until, days);
  const startDate = dates[0] ?? until;
  // Early enough to be in the past in every zone, late enough for the date to be open.
  const stampFor = (date: LocalDate, index = 0): string =>
    new Date(Date.parse(date) - 14 * 3_600_000 + index).toISOString();
  const many = <Fields>(count: number, fields: (index: number) => Fields) =>
    Array.from({ length: count }, (_, index) => ({
      id: randomUUID() as string,
      updatedAt: stampFor(startDate, index),
      ...fields(index),
    }));

  const standing = {
    areas: many(areas, (order) => ({
      id: DEFAULT_AREAS[order]?.id ?? randomUUID(),
      name: named(AREA_NAMES, order),
      emoji: AREA_EMOJI[order % AREA_EMOJI.length],
      target: order === 0 ? 8 : 7,
      weight: order < 2 ? 2 : 1,
      order,
    })),
    rules: many(rules, (index) => ({ text: named(RULES, index) })),
    triggers: many(triggers, (index) => TRIGGERS[index]!),
    tasks: many(tasks, (index) => ({
      title: named(TASKS, index),
      startDate,
      ...SCHEDULES[index % SCHEDULES.length]!,
    })),
  };
  const writes = Object.entries(standing).flatMap(([kind, records]) =>
    records.map((record) => ({ kind, record }) as SentWrite),
  );

  dates.forEach((date, day) => {
    if (random() < missed) return;
    const updatedAt = stampFor(date);
    const triggerIds = standing.triggers.filter(() => random() < 0.2).map(({ id }) => id);
    const form = 6.3 + Math.sin(day / 23) - triggerIds.length - (weekdayOf(date) === 0 ? 1 : 0);
    const around = (middle: number, max: number): number =>
      Math.max(1, Math.min(max, Math.round(middle + (random() - 0.5) * max * 0.5)));
    for (const task of standing.tasks.filter((each) => isScheduledOn(each, date))) {
      writes.push({
        kind: 'taskCompletions',
        record: { id: taskCompletionId(date, task.id), done: random() < 0.75, updatedAt },
      });
    }
    writes.push({
      kind: 'checkIns',
      record: {
        id: date,
        updatedAt,
        triggerIds,
        mood: around(form / 1.7, 5),
        wins: sometimes(WINS, 0.8),
        mistakes: sometimes(MISTAKES, 0.4),
        scores: standing.areas.map(({ id, target, weight }) => ({
          areaId: id,
          score: around(form, 10),
          target,
          weight,
        })),
        rules: standing.rules.map(({ id }) => ({ ruleId: id, kept: random() < 0.8 })),
      },
    });
  });
  return writes;
}

/** Sends records through the sync route, and fails if any is refused. */
export async function pushAll(member: ApiClient, writes: SentWrite[]): Promise<void> {
  for (let start = 0; start < writes.length; start += MAX_PUSH_RECORDS) {
    const { status, body } = await member.post('/sync/push', {
      writes: writes.slice(start, start + MAX_PUSH_RECORDS),
    });
    const failure =
      status === 200 ? (body.results as PushResult[]).find((result) => 'refusal' in result) : body;
    if (failure) throw new Error(`A record was refused: ${JSON.stringify(failure)}`);
  }
}
