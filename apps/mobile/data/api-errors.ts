import type { ErrorBody } from '@habit/contract/operation';
import { isAxiosError } from 'axios';

/** What the server said when it refused a request. */
export function refusalOf(error: unknown): (ErrorBody & { status: number }) | undefined {
  const response = isAxiosError<Partial<ErrorBody> | undefined>(error) ? error.response : undefined;
  return response?.data?.code
    ? { ...(response.data as ErrorBody), status: response.status }
    : undefined;
}

/** No answer came, or it came from something in between that couldn't reach the server. */
export function isUnreachable(error: unknown): boolean {
  return isAxiosError(error) && !refusalOf(error);
}
