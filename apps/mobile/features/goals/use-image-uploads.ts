import { isAxiosError } from 'axios';
import { useEffect } from 'react';
import { useMemberData } from '@/data/member-context';
import type { SyncScheduler } from '@/data/sync/scheduler';
import { followKeptImages } from './kept-images';
import { removeLeftoverFiles } from './leftover-files';
import { exchangeImages } from './waiting-images';

const RETRY_MS = 30_000;

/** Images follow each sync, since the server takes one only for a goal that it has. */
function followSync(userId: string, sync: SyncScheduler): () => void {
  let retry: ReturnType<typeof setTimeout> | undefined;
  const stop = sync.status.subscribe(({ running, failure }) => {
    if (running || failure) return;
    clearTimeout(retry);
    exchangeImages(userId).catch((error: unknown) => {
      if (isAxiosError(error)) retry = setTimeout(sync.syncSoon, RETRY_MS);
      else console.warn('Images were not exchanged', error);
    });
  });
  return () => {
    stop();
    clearTimeout(retry);
  };
}

export function useImageUploads(): void {
  const { store, sync } = useMemberData();
  useEffect(() => followKeptImages(store.userId), [store]);
  useEffect(() => followSync(store.userId, sync), [store, sync]);
  useEffect(() => removeLeftoverFiles, []);
}
