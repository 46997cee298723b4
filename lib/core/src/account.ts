import * as z from 'zod';
import { profileFields } from './entities/profile';
import { id, stamp, visibleLength } from './fields';
import { problem } from './problems';

export const PASSWORD_LENGTH = { min: 12, max: 128 } as const;
const MAX_PASSWORD_UNITS = 2048;

const wellFormedEmail = z.email({ pattern: z.regexes.html5Email }).max(254).regex(/@.+\./);

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .refine(
    (value) => value.length <= 254 && wellFormedEmail.safeParse(value).success,
    problem('email'),
  )
  .meta({ format: 'email' });

// Keyboards compose accents differently, and the same password must match on all of them.
const password = z.string().max(MAX_PASSWORD_UNITS, { abort: true }).normalize('NFKC');

export const newPassword = password.refine(
  (value) => {
    const length = visibleLength(value);
    return length >= PASSWORD_LENGTH.min && length <= PASSWORD_LENGTH.max;
  },
  problem('passwordLength', PASSWORD_LENGTH),
);

export const givenPassword = password.refine((value) => value !== '', problem('required'));

export const registration = z.object({ email, password: newPassword });
export const credentials = z.object({ email, password: givenPassword });

export const userSchema = z.object({
  id,
  email: z
    .string()
    .nullable()
    .describe('Null once the owner of an unconfirmed address has claimed it'),
  emailConfirmed: z.boolean(),
  createdAt: stamp,
  isPro: z.boolean(),
  proExpiresAt: stamp.nullable(),
  isModerator: z.boolean(),
  onboarded: z.boolean().describe('Whether the account has ever had an area'),
  timezone: z.string(),
  ...profileFields.shape,
});

export type User = z.output<typeof userSchema>;
