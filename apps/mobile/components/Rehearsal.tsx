import type { ReactElement, ReactNode } from 'react';

/** Hermes runs bytecode and has no style sheet to fill, so a phone gains little from a rehearsal. */
export function Rehearsal(_: { children: ReactNode }): ReactElement | null {
  return null;
}
