import * as z from 'zod';
import { taskSchema, type Task } from './entities/task';
import { problem } from './problems';
import { weekdaysOf, type Schedule } from './recurrence';

const { title, recurrence, monthDay, areaId } = taskSchema.shape;

export type Repeat = Omit<Schedule, 'startDate'>;

/** The form keeps the days of every kind of schedule, so that switching between them loses nothing. */
const choices = z.object({
  recurrence,
  weekdays: z.array(z.number()),
  monthDay: monthDay.unwrap(),
});

export type RepeatChoices = z.output<typeof choices>;

/** Undefined until its days are chosen. */
export function repeatFrom({ recurrence, weekdays, monthDay }: RepeatChoices): Repeat | undefined {
  const daily = { recurrence, weekday: null, moreWeekdays: [], monthDay: null };
  const [weekday, ...moreWeekdays] = weekdaysOf({ weekday: null, moreWeekdays: weekdays });
  switch (recurrence) {
    case 'daily':
      return daily;
    case 'weekly':
      return weekday === undefined ? undefined : { ...daily, weekday, moreWeekdays };
    case 'monthly':
      return monthDay === null ? undefined : { ...daily, monthDay };
  }
}

export const taskForm = z
  .object({
    title,
    areaId: areaId.unwrap(),
    repeat: choices.refine((chosen) => repeatFrom(chosen) !== undefined, problem('weekday')),
  })
  .transform(({ repeat, ...fields }) => ({ ...fields, ...repeatFrom(repeat)! }));

export type TypedTask = z.input<typeof taskForm>;
export type TaskFields = z.output<typeof taskForm>;

export function typedTask(task: Task | undefined, areaId: string | null): TypedTask {
  return {
    title: task?.title ?? '',
    areaId,
    repeat: {
      recurrence: task?.recurrence ?? 'daily',
      weekdays: task ? weekdaysOf(task) : [],
      monthDay: task?.monthDay ?? null,
    },
  };
}
