import { addDays, type LocalDate } from './dates';
import type { Area } from './entities/area';
import { MAX_NOTES, MAX_SEEN_VERSIONS, type AreaScore, type CheckIn } from './entities/check-in';
import { isLive } from './entities/synced';
import type { Task, TaskCompletion } from './entities/task';
import { isTaskDue } from './recurrence';

export type NoteKind = 'wins' | 'mistakes';

/** What has been answered so far. A missing key is an unanswered question. */
export interface Draft extends Pick<CheckIn, NoteKind | 'triggerIds' | 'seenVersions'> {
  scores: Record<string, number>;
  mood?: number;
  rules: Record<string, boolean>;
  /** Only the tasks that were touched in the form. */
  tasks: Record<string, boolean>;
}

/** An area as a check-in asks for it. */
export type AreaQuestion = Pick<AreaScore, 'areaId' | 'target' | 'weight'>;

/** The versions that a save made from this check-in has seen. */
export function lineageOf(
  checkIn: Pick<CheckIn, 'version' | 'seenVersions'> | undefined,
): string[] {
  return checkIn ? [...checkIn.seenVersions, checkIn.version].slice(-MAX_SEEN_VERSIONS) : [];
}

export function draftFrom(saved: CheckIn | undefined): Draft {
  return {
    scores: Object.fromEntries(saved?.scores.map(({ areaId, score }) => [areaId, score]) ?? []),
    mood: saved?.mood,
    wins: saved?.wins ?? [],
    mistakes: saved?.mistakes ?? [],
    triggerIds: saved?.triggerIds ?? [],
    rules: Object.fromEntries(saved?.rules.map(({ ruleId, kept }) => [ruleId, kept]) ?? []),
    tasks: {},
    seenVersions: lineageOf(saved),
  };
}

/** In the small hours the form opens on yesterday, if that is missing and the account existed then. */
export function dateToOpen(
  day: { today: LocalDate; smallHours: boolean; joined: LocalDate },
  hasYesterday: boolean,
): LocalDate {
  return day.smallHours && !hasYesterday && day.joined < day.today
    ? addDays(day.today, -1)
    : day.today;
}

/** A past day that was saved keeps its areas, targets and weights. Any other takes those now active. */
export function areaQuestions(
  activeAreas: readonly Area[],
  savedPastDay: CheckIn | undefined,
): AreaQuestion[] {
  const asked =
    savedPastDay?.scores.filter(({ counted }) => counted) ??
    activeAreas.map((area) => ({ ...area, areaId: area.id }));
  return asked.map(({ areaId, target, weight }) => ({ areaId, target, weight }));
}

/** A day's tasks. Once a past day is saved its rows alone decide, so a new schedule can't rewrite it. */
export function tasksOn(
  date: LocalDate,
  tasks: readonly Task[],
  rows: readonly TaskCompletion[],
  isSavedPastDay: boolean,
): Task[] {
  const done = new Map(rows.map((row) => [row.taskId, row.done]));
  return tasks.filter((task) =>
    isSavedPastDay
      ? done.has(task.id)
      : isTaskDue(task, date) || (isLive(task) && done.get(task.id)),
  );
}

export function answeredScores(
  questions: readonly AreaQuestion[],
  answers: Draft['scores'],
): AreaScore[] {
  return questions.flatMap((question) => {
    const score = answers[question.areaId];
    return score === undefined ? [] : [{ ...question, score, counted: true }];
  });
}

/** The score of an area that was removed since the last save is kept, uncounted. */
export function scoresToSave(
  questions: readonly AreaQuestion[],
  answers: Draft['scores'],
  saved: CheckIn | undefined,
): AreaScore[] {
  const asked = new Set(questions.map(({ areaId }) => areaId));
  const removed = saved?.scores.filter(({ areaId }) => !asked.has(areaId)) ?? [];
  return [
    ...answeredScores(questions, answers),
    ...removed.map((score) => ({ ...score, counted: false })),
  ];
}

/** The lines that stand, followed by as many of the lost ones as are missing and fit. */
export function withNotesBack(standing: readonly string[], lost: readonly string[]): string[] {
  return [...standing, ...lost.filter((line) => !standing.includes(line))].slice(0, MAX_NOTES);
}
