import { toStamp } from '@habit/core';
import { users } from '@habit/db/schema/users';
import type { Request } from 'express';
import type { Context } from '../context';
import { ApiError } from '../http/errors';
import { trySending } from '../mail/mailer';
import { prepareMail } from './mail-tokens';
import { hashPassword } from './passwords';
import { emailTaken } from './refusals';
import { throttledTry } from './throttle';

/** Returns the new user's id. The confirmation never holds up sign-up: Settings can ask for another. */
export async function register(
  context: Context,
  request: Request,
  { email, password }: { email: string; password: string },
): Promise<string> {
  // A taken address counts as a failure, or this would be a free way to find out who has an account.
  const userId = await throttledTry(context, request, undefined, async () => {
    const [user] = await context.db
      .insert(users)
      .values({
        email,
        passwordHash: await hashPassword(password),
        createdAt: toStamp(context.now()),
      })
      .onConflictDoNothing()
      .returning({ id: users.id });
    return user?.id;
  });
  if (!userId) throw emailTaken();
  try {
    void trySending(context, await prepareMail(context, request, email, userId));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    context.log.info('A confirmation was over the limit for mails');
  }
  return userId;
}
