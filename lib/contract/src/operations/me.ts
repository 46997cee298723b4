import { problem, profileFields, userSchema } from '@habit/core';
import { stamp } from '@habit/core/fields';
import * as z from 'zod';
import type { Operation } from '../operation';

export function isTimeZone(timeZone: string): boolean {
  try {
    // Offsets such as +01:00 are left out: Node 20 doesn't know them, and they miss clock changes.
    return /^[a-z]/i.test(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

const { displayName, reminderTime, remindersOn } = profileFields.shape;

export const meOperations = {
  getMe: { method: 'get', path: '/me', summary: 'The signed-in user', response: userSchema },
  putMe: {
    method: 'put',
    path: '/me',
    summary: 'Change the profile; fields that are left out stay',
    body: z.object({
      updatedAt: stamp,
      displayName: displayName.unwrap().optional(),
      reminderTime: reminderTime.unwrap().optional(),
      remindersOn: remindersOn.unwrap().optional(),
      timezone: z.string().refine(isTimeZone, problem('timezone')).optional(),
    }),
    response: userSchema,
  },
} satisfies Record<string, Operation>;
