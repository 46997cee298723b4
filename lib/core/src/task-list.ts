import { addDays, type LocalDate } from './dates';
import type { Task, TaskCompletion } from './entities/task';
import { isTaskDue, LONGEST_GAP_DAYS, nextDueDates } from './recurrence';

const LATELY_TIMES = 7;
/** Far enough back for a monthly task to have come up that often. */
export const LATELY_DAYS = LATELY_TIMES * LONGEST_GAP_DAYS;

export const TASK_GROUPS = ['today', 'later', 'paused'] as const;

type Outcome = Pick<TaskCompletion, 'taskId' | 'date' | 'done'>;

export interface TaskStatus {
  task: Task;
  group: (typeof TASK_GROUPS)[number];
  doneToday: boolean;
  /** Today only while it is still to do; none while it is paused. */
  nextDue: LocalDate | undefined;
  /** Whether it was done, each of the last times, oldest first. */
  lately: boolean[];
}

function statusOf(task: Task, outcomes: readonly Outcome[], today: LocalDate): TaskStatus {
  const doneToday = outcomes.some(({ date, done }) => date === today && done);
  // Stored outcomes alone count, so a new schedule can't rewrite them. Today isn't missed yet.
  const settled = outcomes.filter(({ date, done }) => date < today || (date === today && done));
  return {
    task,
    group: !task.active ? 'paused' : isTaskDue(task, today) ? 'today' : 'later',
    doneToday,
    nextDue: task.active ? nextDueDates(task, addDays(today, Number(doneToday)), 1)[0] : undefined,
    lately: settled.slice(-LATELY_TIMES).map(({ done }) => done),
  };
}

/** Takes completions oldest first. Those that come later are listed by date, the others as given. */
export function taskStatuses(
  tasks: readonly Task[],
  completions: readonly Outcome[],
  today: LocalDate,
): TaskStatus[] {
  const byTask = new Map(tasks.map(({ id }): [string, Outcome[]] => [id, []]));
  for (const completion of completions) byTask.get(completion.taskId)?.push(completion);
  const when = ({ group, nextDue }: TaskStatus): number =>
    group === 'later' && nextDue ? Date.parse(nextDue) : 0;
  return tasks
    .map((task) => statusOf(task, byTask.get(task.id)!, today))
    .sort((a, b) => when(a) - when(b));
}
