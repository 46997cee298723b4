import type { ReactNode } from 'react';
import { useAfterFirstPaint } from './use-after-first-paint';

/** For what lies below the fold, is closed or is only a detail: it joins the screen a frame later. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  return useAfterFirstPaint() ? children : null;
}
