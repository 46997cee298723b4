import { startTransition, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

const WAIT_MS = 200;

/**
 * Draws its children once, off the page and giving way to any input, then drops them. A browser
 * takes about twice as long over a screen the first time, and this spends that while the user reads.
 */
export function Rehearsal({ children }: { children: ReactNode }): ReactElement | null {
  const [stage, setStage] = useState<HTMLElement>();
  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setStage(document.createElement('div'))),
      WAIT_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return stage ? createPortal(<div ref={() => setStage(undefined)}>{children}</div>, stage) : null;
}
