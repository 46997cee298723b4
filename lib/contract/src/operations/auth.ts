import { credentials, registration, userSchema } from '@habit/core';
import * as z from 'zod';
import type { Operation } from '../operation';

const refreshToken = z
  .string()
  .max(200)
  .optional()
  .describe('Left out where it travels in the cookie');

export const signedIn = z.object({ accessToken: z.string(), refreshToken, user: userSchema });

export type SignedIn = z.output<typeof signedIn>;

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
} satisfies Record<string, Operation>;
