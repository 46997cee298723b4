import { ACCESS_TOKEN_LIFETIME_MS } from '@habit/core';
import { jwtVerify, SignJWT } from 'jose';
import type { Context } from '../context';
import { notSignedIn } from '../http/errors';

export function issueAccessToken({ keys, now }: Context, userId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setExpirationTime(new Date(now() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(keys.accessTokens);
}

export async function userIdFromAccessToken(
  { keys, now }: Context,
  authorization = '',
): Promise<string> {
  try {
    const options = { algorithms: ['HS256'], currentDate: new Date(now()) };
    return (
      await jwtVerify<{ sub: string }>(
        authorization.replace(/^Bearer /i, ''),
        keys.accessTokens,
        options,
      )
    ).payload.sub;
  } catch {
    throw notSignedIn();
  }
}
