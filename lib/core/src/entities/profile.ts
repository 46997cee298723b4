import * as z from 'zod';
import { clockTime, optionalText } from '../fields';
import { synced } from './synced';

export const PROFILE_ID = 'me';

export const profileFields = z.object({
  displayName: optionalText(40).default(''),
  reminderTime: clockTime.default('21:00'),
  remindersOn: z.boolean().default(false),
});

export const defaultProfile = profileFields.parse({});

export const profileSchema = synced.extend({ id: z.literal(PROFILE_ID), ...profileFields.shape });

export type Profile = z.output<typeof profileSchema>;
