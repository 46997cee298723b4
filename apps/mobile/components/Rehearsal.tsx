import type { ReactElement, ReactNode } from 'react';

/** Only a browser rehearses: a phone has no code to warm up for a compiler, and no style sheet to fill. */
export function Rehearsal(_: { children: ReactNode }): ReactElement | null {
  return null;
}
