import { useEffect, useId, type ReactElement } from 'react';
import { create } from 'zustand';
import { Dialog } from './Dialog';
import { SavedTick } from './SavedTick';
import { Toast } from './Toast';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** The app and each open sheet hold one, and the topmost draws: iOS shows a modal only from the top one. */
export function Overlays(): ReactElement | null {
  const id = useId();
  const topmost = useHosts(({ ids }) => ids.at(-1) === id);
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return topmost ? (
    <>
      <Toast />
      <SavedTick />
      <Dialog />
    </>
  ) : null;
}
