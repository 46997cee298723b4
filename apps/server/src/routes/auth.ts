import { authOperations } from '@habit/contract/operations/auth';
import { toStamp } from '@habit/core';
import { users } from '@habit/db/schema/users';
import { eq } from 'drizzle-orm';
import { hashPassword, isRightPassword } from '../auth/passwords';
import { endSession, rotateSession, startSession } from '../auth/sessions';
import { answerSignedIn, clearRefreshCookie, presentedRefreshToken } from '../auth/token-delivery';
import type { Context } from '../context';
import { ApiError } from '../http/errors';
import { publicRoute, type Route } from '../http/route';

export function authRoutes(context: Context): Route[] {
  const { db, now } = context;
  return [
    publicRoute(authOperations.register, async ({ body, response }) => {
      const [user] = await db
        .insert(users)
        .values({
          email: body.email,
          passwordHash: await hashPassword(body.password),
          createdAt: toStamp(now()),
        })
        .onConflictDoNothing()
        .returning({ id: users.id });
      if (!user) {
        const message = 'An account already uses this address';
        throw new ApiError(422, { code: 'email_taken', message, fields: { email: message } });
      }
      return answerSignedIn(context, response, await startSession(context, user.id));
    }),

    publicRoute(authOperations.login, async ({ body, response }) => {
      const [user] = await db.select().from(users).where(eq(users.email, body.email));
      if (!(await isRightPassword(user?.passwordHash, body.password)) || !user) {
        throw new ApiError(401, { code: 'wrong_credentials', message: 'Wrong e-mail or password' });
      }
      return answerSignedIn(context, response, await startSession(context, user.id));
    }),

    publicRoute(authOperations.refresh, async ({ body, request, response }) =>
      answerSignedIn(
        context,
        response,
        await rotateSession(context, presentedRefreshToken(request, body.refreshToken)),
      ),
    ),

    publicRoute(authOperations.logout, async ({ body, request, response }) => {
      await endSession(context, presentedRefreshToken(request, body.refreshToken));
      clearRefreshCookie(context, response);
    }),
  ];
}
