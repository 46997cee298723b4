import { getImage, putImage, tidyImages } from '@habit/contract/client';
import { isProAt, isProWrite, MINUTE_MS, toStamp, type Goal } from '@habit/core';
import { imageIdOf, imagePathOf, isImageFault } from '@habit/core/images';
import { refusalOf } from '@/data/api-errors';
import { createQueue } from '@/data/queue';
import { useSession } from '@/data/session';
import { liveRecords, recordsById } from '@/data/store/selectors';
import { downloadBytes, transferFor } from '@/data/transfers';
import { files } from '@/device/files';
import {
  forgetImage,
  imageFile,
  keepDownloaded,
  noteImage,
  readKeptImages,
  type KeptImage,
} from './kept-images';

/** An image is on disk a moment before its goal is. */
const SAVE_GRACE_MS = MINUTE_MS;

const inTurn = createQueue();

const pathsOf = (goals: Iterable<Goal>): string[] =>
  [...goals].flatMap(({ imagePath }) => imagePath ?? []);

/** How many vision images are on this device alone. */
export async function countWaitingImages(userId: string): Promise<number> {
  const kept = await readKeptImages(userId);
  const { store } = useSession.getState();
  const used =
    store?.userId === userId ? pathsOf(liveRecords(store.state.getState(), 'goals')) : [];
  return used.filter((path) => kept[path]?.pickedAt).length;
}

/** Resolves with whether the server took it. */
async function upload(userId: string, path: string, { pickedAt }: KeptImage): Promise<boolean> {
  const image = await files.formPart(imageFile(userId, path));
  if (!image) return forgetImage(userId, path).then(() => false);
  try {
    await putImage(imageIdOf(path), { image }, { pickedAt }, transferFor(userId));
    await noteImage(userId, path, { original: true });
    return true;
  } catch (error) {
    const refusal = refusalOf(error);
    if (!refusal) throw error;
    // Other refusals can pass, such as that of a goal that hasn't synced yet.
    if (isImageFault(refusal.code)) await noteImage(userId, path, { fault: refusal.code });
    return false;
  }
}

/** Resolves with the paths of the images that the server now has. */
async function sendImages(userId: string): Promise<string[]> {
  const { user, store } = useSession.getState();
  if (!store || user?.id !== userId) return [];
  const { now } = store.clock();
  const kept = Object.entries(await readKeptImages(userId));
  const state = store.state.getState();
  // Deleted goals count here, so that the server is asked to remove their images.
  if (kept.length + pathsOf(recordsById(state, 'goals').values()).length === 0) return [];

  const used = new Set(pathsOf(liveRecords(state, 'goals')));
  const onServer = (await tidyImages({ userId })).ids.map(imagePathOf);
  for (const [path, image] of kept) {
    const { pickedAt, fault } = image;
    if (!used.has(path)) {
      const beingSaved = pickedAt && now - Date.parse(pickedAt) < SAVE_GRACE_MS;
      if (!beingSaved) await forgetImage(userId, path);
    } else if (onServer.includes(path)) {
      if (pickedAt) await noteImage(userId, path, { original: true });
    } else if (!fault && isProWrite(user, pickedAt ?? toStamp(now), now)) {
      // Also one that was sent before, if the server has lost it in a restore.
      if (await upload(userId, path, image)) onServer.push(path);
    }
  }
  return onServer.filter((path) => used.has(path));
}

/** The server's copy also replaces an original, which is larger and may say where it was taken. */
async function fetchImages(userId: string, onServer: string[]): Promise<void> {
  const { user, store } = useSession.getState();
  if (!user || !store || !isProAt(user, store.clock().now)) return;
  const kept = await readKeptImages(userId);
  for (const path of onServer.filter((each) => !kept[each] || kept[each].original)) {
    const bytes = await downloadBytes(userId, (options) => getImage(imageIdOf(path), options));
    await keepDownloaded(userId, path, bytes);
  }
}

/** Uploads them now; their goals must have synced. Rejects if the server can't be reached. */
export async function uploadWaitingImages(userId: string): Promise<void> {
  await inTurn(() => sendImages(userId));
}

/** Uploads what is waiting, and fetches what other devices have added. */
export function exchangeImages(userId: string): Promise<void> {
  return inTurn(async () => fetchImages(userId, await sendImages(userId)));
}
