import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from './context';
import { answerErrors, notFound } from './http/errors';
import { mountRoutes } from './http/route';
import { serveWebApp } from './http/web-app';
import { serveLegalPages } from './legal/pages';
import { allRoutes } from './routes';

export function createApp(context: Context, webDir: string): Express {
  const secure = context.url.startsWith('https:');
  return express()
    .set('trust proxy', context.config.TRUSTED_PROXIES)
    .set('etag', false)
    .use(
      helmet({
        strictTransportSecurity: secure,
        contentSecurityPolicy: {
          directives: {
            imgSrc: ["'self'", 'data:', 'blob:'],
            connectSrc: ["'self'", 'blob:'],
            upgradeInsecureRequests: secure ? [] : null,
          },
        },
      }),
    )
    .use('/api', mountRoutes(context, allRoutes(context)), () => {
      throw notFound('There is no such route');
    })
    .use(serveLegalPages(context.config))
    .use(serveWebApp(webDir))
    .use(answerErrors(context.log));
}
