import { MINUTE_MS } from '@habit/core';
import type { AxiosRequestConfig } from 'axios';

/** Options for a request that carries a file: slow, and never made as another user. */
export function transferFor(userId: string): AxiosRequestConfig {
  return { userId, timeout: 10 * MINUTE_MS };
}

/** The generated client promises a Blob, which a phone can't write to a file. */
export function downloadBytes(
  userId: string,
  request: (options: AxiosRequestConfig) => Promise<unknown>,
): Promise<ArrayBuffer> {
  return request({ ...transferFor(userId), responseType: 'arraybuffer' }) as Promise<ArrayBuffer>;
}
