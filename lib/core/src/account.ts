import * as z from 'zod';
import { MINUTE_MS } from './dates';
import { profileFields } from './entities/profile';
import { id, stamp, visibleLength } from './fields';
import { problem } from './problems';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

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

export const MAIL_CODE_DIGITS = 8;

/** Takes a code as it is pasted or typed: with spaces, dashes or full-width digits. */
export const mailCode = z
  .string()
  .normalize('NFKC')
  .overwrite((value) => value.replace(/[\s\p{Pd}\p{Cf}]/gu, ''))
  .refine((value) => value !== '', problem('required'));

export const addressOnly = z.object({ email });
export const passwordChange = z.object({ password: givenPassword, newPassword });
export const registration = z.object({ email, password: newPassword });
export const credentials = z.object({ email, password: givenPassword });

export const userSchema = z.object({
  id,
  email: z
    .string()
    .nullable()
    .describe('Null once the owner of an unconfirmed address has claimed it'),
  emailConfirmed: z.boolean(),
  hasPassword: z.boolean().describe('False for an account that has only signed in by mail'),
  createdAt: stamp,
  isPro: z.boolean(),
  proExpiresAt: stamp.nullable(),
  isModerator: z.boolean(),
  onboarded: z.boolean().describe('Whether the account has ever had an area'),
  timezone: z.string(),
  ...profileFields.shape,
});

export type User = z.output<typeof userSchema>;

/** An unconfirmed account has no other way back in, so its signed-in device is proof enough. */
export function addressChangeNeedsPassword(user: User): boolean {
  return user.emailConfirmed && user.hasPassword;
}

/** A mailed link as the phone app takes it. Without the `?`, React Navigation reads the fragment as path. */
export function appLinkFor(token: string): string {
  return `habitdashboard://link?#${token}`;
}
