import { Router } from 'express';
import serveCompressed from 'express-static-gzip';
import { extname } from 'node:path';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}\./;

/** Serves the web build from the compressed copies that the build leaves beside each file. */
export function serveWebApp(webDir: string): Router {
  return Router()
    .use((request, _response, next) => {
      // The app reads its screen from the address, so every such path gets the same page.
      if (!extname(request.path)) request.url = '/index.html';
      next();
    })
    .use(
      serveCompressed(webDir, {
        enableBrotli: true,
        orderPreference: ['br'],
        serveStatic: {
          // pnpm's folder, where the fonts come from, starts with a dot.
          dotfiles: 'allow',
          setHeaders: (response, path) =>
            response.setHeader(
              'Cache-Control',
              NAMED_BY_CONTENT.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
            ),
        },
      }),
    );
}
