import {
  addressOnly,
  credentials,
  email,
  givenPassword,
  mailCode,
  newPassword,
  passwordChange,
  problem,
  registration,
  userSchema,
} from '@habit/core';
import * as z from 'zod';
import type { Operation } from '../operation';

const refreshToken = z
  .string()
  .max(200)
  .optional()
  .describe('Left out where it travels in the cookie');

export const signedIn = z.object({ accessToken: z.string(), refreshToken, user: userSchema });

export type SignedIn = z.output<typeof signedIn>;

const token = z.string().max(200).describe("The fragment of the mail's link");

const mailProof = z
  .object({
    token: token.optional(),
    email: email.optional(),
    code: mailCode.optional().describe('With `email`, in place of `token`'),
    newPassword: newPassword.optional().describe('Also ends every other sign-in'),
  })
  .refine((given) => given.token !== undefined || (given.email && given.code), {
    ...problem('required'),
    path: ['token'],
  });

export type MailProof = z.output<typeof mailProof>;

export const authOperations = {
  register: {
    method: 'post',
    path: '/auth/register',
    summary: 'Create an account and sign in',
    public: true,
    body: registration,
    response: signedIn,
  },
  login: {
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with a password',
    public: true,
    body: credentials,
    response: signedIn,
  },
  refresh: {
    method: 'post',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    public: true,
    body: z.object({ refreshToken }),
    response: signedIn,
  },
  logout: {
    method: 'post',
    path: '/auth/logout',
    summary: 'End a sign-in',
    public: true,
    body: z.object({ refreshToken }),
  },
  isAccountDeleted: {
    method: 'post',
    path: '/auth/deleted',
    summary: 'For a device that holds entries of an account, but is no longer signed in to it',
    public: true,
    body: z.object({ userId: userSchema.shape.id }),
    response: z.object({ deleted: z.boolean() }),
  },
  requestMagicLink: {
    method: 'post',
    path: '/auth/magic',
    summary: 'Mail a link and a code that sign in; the answer is the same for every address',
    public: true,
    body: addressOnly,
  },
  previewMagicLink: {
    method: 'post',
    path: '/auth/magic/preview',
    summary: 'Say what a link is for, without using it up',
    public: true,
    body: z.object({ token }),
    response: z.object({ email: z.string(), purpose: z.enum(['signIn', 'confirm']) }),
  },
  redeemMagicLink: {
    method: 'post',
    path: '/auth/magic/redeem',
    summary: 'Sign in with a mailed link or code',
    public: true,
    body: mailProof.safeExtend({
      password: givenPassword.optional().describe('Answers the refusal `unconfirmed_account`'),
      startFresh: z
        .boolean()
        .optional()
        .describe('Answers it by taking the address for a new account'),
    }),
    response: signedIn,
  },
  requestAddress: {
    method: 'post',
    path: '/auth/email',
    summary: "Mail a confirmation to the account's address, or to the one that is to replace it",
    body: z.object({ email, password: givenPassword.optional() }),
  },
  confirmAddress: {
    method: 'post',
    path: '/auth/email/confirm',
    summary: 'Use a mailed link or code for the signed-in account',
    body: mailProof.safeExtend({ refreshToken }),
    response: userSchema,
  },
  changePassword: {
    method: 'post',
    path: '/auth/password',
    summary: 'Replace the password, and end every sign-in but that of the refresh token',
    body: passwordChange.extend({ refreshToken }),
  },
} satisfies Record<string, Operation>;
