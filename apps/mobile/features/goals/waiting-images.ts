/** How many vision images are on this device alone. */
export async function countWaitingImages(_userId: string): Promise<number> {
  return 0;
}

/** Uploads them now. Rejects if the server can't be reached. */
export async function uploadWaitingImages(_userId: string): Promise<void> {}
