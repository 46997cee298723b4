import { useRef } from 'react';
import { isUnreachable } from '@/data/api-errors';
import { useSaveProfile } from '@/data/member';
import { useMemberData } from '@/data/member-context';
import { newId } from '@/data/new-id';
import { useChange } from './use-change';

/**
 * Returns the way to send a post or a comment, after the member's name has reached the server.
 * Another try with the same words has the same id, so a lost reply never makes two.
 */
export function usePublish<Body extends object>(
  send: (body: Body & { id: string }) => Promise<unknown>,
): (body: Body, newName?: string) => Promise<void> {
  const { sync } = useMemberData();
  const saveProfile = useSaveProfile();
  const change = useChange();
  const ids = useRef(new Map<string, string>());

  async function sendNamed(body: Body): Promise<void> {
    await sync.syncNow();
    const { failure } = sync.status.getState();
    if (isUnreachable(failure)) throw failure;
    const words = JSON.stringify(body);
    const id = ids.current.get(words) ?? newId();
    ids.current.set(words, id);
    await send({ ...body, id });
  }

  return async (body, displayName) => {
    if (displayName) await saveProfile({ displayName });
    await change(sendNamed(body));
  };
}
