import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { Device } from './support/device';
import { test as base, expect } from './support/test';

const NEXT_RELEASE = {
  '/index.html': (page) => page.replace('<html', '<html data-release="next"'),
  '/sw.js': (worker) => worker.replace(/(index\.html",revision:")/, '$1next'),
};

/** The real server behind a proxy that can pass its web build off as a new release. */
const test = base.extend({
  site: async ({ server }, use) => {
    let changes = {};
    const proxy = createServer(async (incoming, outgoing) => {
      const { method, url } = incoming;
      const change = changes[url.split('?')[0]];
      const headers = change ? {} : incoming.headers;
      const sent = incoming.pipe(request(server.address + url, { method, headers }));
      const [answer] = await once(sent, 'response');
      if (!change) return answer.pipe(outgoing.writeHead(answer.statusCode, answer.headers));
      outgoing.setHeader('content-type', answer.headers['content-type']);
      outgoing.end(change(await text(answer)));
    });
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
    await use({ port: proxy.address().port, release: () => (changes = NEXT_RELEASE) });
    proxy.close().closeAllConnections();
  },
  baseURL: ({ site }, use) => use(`http://127.0.0.1:${site.port}`),
});

test.use({ serviceWorkers: 'allow' });

test('a new release is picked up without losing a draft or typed text', async ({
  context,
  device,
  page,
  site,
  server,
}) => {
  await device.start();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const other = new Device(await context.newPage(), server);
  await other.page.goto('/rules');
  await other.tap('Add a rule');
  const rule = other.page.getByRole('textbox', { name: 'Rule' });
  await rule.fill('Half a thought');
  await device.tap('Check in');
  const win = page.getByRole('textbox', { name: 'Win 1' });
  await win.fill('Typed before the release');

  site.release();
  await device.comeToForeground();
  await device.tap('Back');
  await device.tap(/A new version is ready/);
  await expect(page.locator('html')).toHaveAttribute('data-release', 'next');
  await page.goto('/check-in');
  await expect(win).toHaveValue('Typed before the release');
  await expect(rule).toHaveValue('Half a thought');
  expect(other.problems).toEqual([]);
});
