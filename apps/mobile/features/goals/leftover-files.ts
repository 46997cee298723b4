import { followDisk } from '@/data/session';
import { files } from '@/device/files';

/** Waits for a sign-out that is under way: the files go only if the records did. */
export function removeLeftoverFiles(): void {
  followDisk()
    .then(files.removeLeftovers)
    .catch((error: unknown) => console.warn('Old files were not removed', error));
}
