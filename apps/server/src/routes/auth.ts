import { authOperations, type SignedIn } from '@habit/contract/operations/auth';
import { addressChangeNeedsPassword } from '@habit/core';
import type { Response } from 'express';
import { isDeleted, loadAccount, toUser } from '../auth/accounts';
import { findByLink, prepareMail } from '../auth/mail-tokens';
import { demandPassword, userWithCredentials } from '../auth/password-checks';
import { hashPassword, replacePassword } from '../auth/passwords';
import { redeemSignedIn, redeemSignedOut } from '../auth/redeem';
import { register } from '../auth/register';
import { endSession, rotateSession, startSession } from '../auth/sessions';
import { createSweep } from '../auth/sweep';
import { answerSignedIn, clearRefreshCookie, presentedRefreshToken } from '../auth/token-delivery';
import type { Context } from '../context';
import { publicRoute, route, type Route } from '../http/route';
import { sendMail } from '../mail/mailer';

function routesOf(context: Context): Route[] {
  const signIn = async (response: Response, userId: string): Promise<SignedIn> =>
    answerSignedIn(context, response, await startSession(context, userId));
  return [
    publicRoute(authOperations.register, async ({ body, request, response }) =>
      signIn(response, await register(context, request, body)),
    ),

    publicRoute(authOperations.login, async ({ body, request, response }) =>
      signIn(response, (await userWithCredentials(context, request, body)).id),
    ),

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

    publicRoute(authOperations.isAccountDeleted, async ({ body }) => ({
      deleted: await isDeleted(context, body.userId),
    })),

    publicRoute(authOperations.requestMagicLink, async ({ body, request }) =>
      sendMail(context, await prepareMail(context, request, body.email)),
    ),

    publicRoute(authOperations.previewMagicLink, async ({ body }) => {
      const { email, userId } = await findByLink(context, body.token);
      return { email, purpose: userId ? ('confirm' as const) : ('signIn' as const) };
    }),

    publicRoute(authOperations.redeemMagicLink, async ({ body, request, response }) =>
      signIn(response, await redeemSignedOut(context, request, body)),
    ),

    route(authOperations.requestAddress, async ({ account, body, request }) => {
      if (addressChangeNeedsPassword(account))
        await demandPassword(context, request, account, body.password);
      await sendMail(context, await prepareMail(context, request, body.email, account.id));
    }),

    route(authOperations.confirmAddress, async ({ account, body, request }) => {
      await redeemSignedIn(context, request, account, body);
      return toUser(await loadAccount(context, account.id));
    }),

    route(authOperations.changePassword, async ({ account, body, request }) => {
      await demandPassword(context, request, account, body.password);
      const passwordHash = await hashPassword(body.newPassword);
      const kept = presentedRefreshToken(request, body.refreshToken);
      await context.db.transaction((tx) => replacePassword(tx, account.id, passwordHash, kept));
    }),
  ];
}

/** These routes make the rows that expire, and every device in use calls them, so they also sweep. */
export function authRoutes(context: Context): Route[] {
  const sweep = createSweep(context);
  return routesOf(context).map(({ operation, run }) => ({
    operation,
    run: (...call) => sweep().then(() => run(...call)),
  }));
}
