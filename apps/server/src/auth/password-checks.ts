import type { Request } from 'express';
import type { Context } from '../context';
import { userWithAddress, type UserRow } from './accounts';
import { isRightPassword } from './passwords';
import { wrongCredentials, wrongPassword } from './refusals';
import { throttledTry } from './throttle';

/** An address without an account is throttled like any other, so that a 429 gives nothing away. */
export async function userWithCredentials(
  context: Context,
  request: Request,
  { email, password }: { email: string; password: string },
): Promise<UserRow> {
  const user = await throttledTry(context, request, email, async () => {
    const named = await userWithAddress(context, email);
    return (await isRightPassword(named?.passwordHash, password)) ? named : undefined;
  });
  if (!user) throw wrongCredentials();
  return user;
}

/** Draws on the same allowance as signing in. */
export async function demandPassword(
  context: Context,
  request: Request,
  { id, email, passwordHash }: UserRow,
  password = '',
): Promise<void> {
  const check = (): Promise<boolean> => isRightPassword(passwordHash, password);
  if (!(await throttledTry(context, request, email ?? id, check))) throw wrongPassword();
}
