import { publicName } from '@habit/core/community';
import type { Account } from '../auth/accounts';
import { ApiError } from '../http/errors';

export function requireName({ displayName }: Account): void {
  if (publicName(displayName)) return;
  const message = 'Choose a display name first. It cannot be an e-mail address.';
  throw new ApiError(422, { code: 'needs_name', message, fields: { displayName: message } });
}

/** What stands under a client's id must be what the client sent, or the request was no retry. */
export function asSent<Item extends object>(stored: Item | undefined, sent: Partial<Item>): Item {
  if (stored && Object.entries(sent).every(([key, value]) => stored[key as keyof Item] === value))
    return stored;
  const message = 'This id has been used for something else';
  throw new ApiError(422, { code: 'id_taken', message, fields: { id: message } });
}
