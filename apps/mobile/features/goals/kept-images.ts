import type { Stamp } from '@habit/core';
import { imagePathOf, type ImageFault } from '@habit/core/images';
import { create } from 'zustand';
import { newId } from '@/data/new-id';
import { currentUserId } from '@/data/session';
import { userPrefix } from '@/data/storage';
import { readValue, updateValue } from '@/data/stored-value';
import { files } from '@/device/files';
import { storage } from '@/device/storage';

export interface KeptImage {
  /** Set until the server has the image. */
  pickedAt?: Stamp;
  /** The server has it, but the file is still the one that was picked. */
  original?: true;
  /** Why the server will never take it. */
  fault?: ImageFault;
}

/** The images that have a file on this device, by `imagePath`. */
export type KeptImages = Readonly<Record<string, KeptImage>>;

export const useKeptImages = create<KeptImages>(() => ({}));

const listKey = (userId: string): string => `${userPrefix(userId)}kept-images`;

export const imageFile = (userId: string, path: string): string => userPrefix(userId) + path;

/** A transfer that ends after a sign-out must not bring data back. */
const isSignedIn = (userId: string): boolean => currentUserId() === userId;

export async function readKeptImages(userId: string): Promise<KeptImages> {
  return (await readValue<KeptImages>(storage, listKey(userId))) ?? {};
}

/** Keeps `useKeptImages` equal to the disk, which other tabs write too. Returns the way to stop. */
export function followKeptImages(userId: string): () => void {
  const show = async (): Promise<void> => {
    const kept = await readKeptImages(userId);
    if (isSignedIn(userId)) useKeptImages.setState(kept, true);
  };
  const stopWatching = storage.watch((key) => key === listKey(userId) && void show());
  void show();
  return () => {
    stopWatching();
    useKeptImages.setState({}, true);
  };
}

/** Undefined takes the image off the list. */
export async function noteImage(
  userId: string,
  path: string,
  image: KeptImage | undefined,
): Promise<void> {
  if (!isSignedIn(userId)) return;
  const kept = await updateValue<KeptImages>(storage, listKey(userId), (stored = {}) => {
    const { [path]: _, ...others } = stored;
    return image ? { ...others, [path]: image } : others;
  });
  useKeptImages.setState(kept, true);
}

/** Resolves with the `imagePath` for its goal, once the image is on disk. */
export async function keepPicked(userId: string, uri: string, pickedAt: Stamp): Promise<string> {
  const path = imagePathOf(newId());
  await files.copyIn(imageFile(userId, path), uri);
  await noteImage(userId, path, { pickedAt });
  return path;
}

export async function keepDownloaded(
  userId: string,
  path: string,
  bytes: ArrayBuffer,
): Promise<void> {
  if (!isSignedIn(userId)) return;
  await files.write(imageFile(userId, path), bytes);
  await noteImage(userId, path, {});
}

export async function forgetImage(userId: string, path: string): Promise<void> {
  await files.remove(imageFile(userId, path));
  await noteImage(userId, path, undefined);
}
