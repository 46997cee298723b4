import { useEffect, useEffectEvent } from 'react';

interface Hold {
  /** The history entry to stay on. */
  place: number | undefined;
  onBack: () => void;
}

const holds: Hold[] = [];
let returning = false;

/** Undefined in browsers that don't tell. */
function placeInHistory(): number | undefined {
  const { navigation } = window as { navigation?: { currentEntry: { index: number } | null } };
  return navigation?.currentEntry?.index;
}

// Added before the navigator's own listener, which must see neither the step nor its undoing.
// The navigator's `usePreventRemove` won't do: a step between tabs removes no screen.
window.addEventListener('popstate', (event) => {
  const hold = holds.at(-1);
  if (returning) {
    returning = false;
    event.stopImmediatePropagation();
  } else if (hold) {
    const steps = hold.place === undefined ? 1 : hold.place - placeInHistory()!;
    if (steps === 0) return;
    event.stopImmediatePropagation();
    returning = true;
    history.go(steps);
    hold.onBack();
  }
});

/** While there is a listener, the browser's Back goes to the latest one and the screen stays. */
export function useBrowserBack(listener: (() => void) | undefined): void {
  const listening = listener !== undefined;
  const onBack = useEffectEvent(() => listener?.());
  useEffect(() => {
    if (!listening) return;
    // A question raised by Back opens while that step is still being undone.
    const hold = { place: holds.at(-1)?.place ?? placeInHistory(), onBack: () => onBack() };
    holds.push(hold);
    return () => void holds.splice(holds.indexOf(hold), 1);
  }, [listening]);
}

/** Has the browser ask before the page is reloaded, closed or left. */
export function useAskBeforeUnload(ask: boolean): void {
  useEffect(() => {
    if (!ask) return;
    const prevent = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', prevent);
    return () => window.removeEventListener('beforeunload', prevent);
  }, [ask]);
}
