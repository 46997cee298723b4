import { publicName } from '@habit/core/community';
import type { Account } from '../auth/accounts';
import { fieldRefusal } from '../http/errors';

export function requireName({ displayName }: Account): void {
  if (publicName(displayName)) return;
  const message = 'Choose a display name first. It cannot be an e-mail address.';
  throw fieldRefusal('needs_name', 'displayName', message);
}

/** What stands under a client's id must be what the client sent, or the request was no retry. */
export function asSent<Item extends object>(stored: Item | undefined, sent: Partial<Item>): Item {
  if (stored && Object.entries(sent).every(([key, value]) => stored[key as keyof Item] === value))
    return stored;
  throw fieldRefusal('id_taken', 'id', 'This id has been used for something else');
}
