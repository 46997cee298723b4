import { notes, type AreaQuestion, type Draft, type NoteKind } from '@habit/core';

/** What stands in the way of saving. `place` names the part of the form to scroll to. */
export type Gap =
  { kind: 'areas'; place: string; count: number } | { kind: 'mood' | NoteKind; place: string };

export function findGap(draft: Draft, areas: readonly AreaQuestion[]): Gap | undefined {
  const unanswered = areas.filter(({ areaId }) => !(areaId in draft.scores));
  if (unanswered[0])
    return { kind: 'areas', place: unanswered[0].areaId, count: unanswered.length };
  if (draft.mood === undefined) return { kind: 'mood', place: 'mood' };
  const kind = (['wins', 'mistakes'] as const).find(
    (each) => !notes.safeParse(draft[each]).success,
  );
  return kind && { kind, place: kind };
}
