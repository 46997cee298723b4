import { startTestServer, type TestServer } from '@habit/server/testing/test-server';
import { test as base, expect, type BrowserContextOptions } from '@playwright/test';
import { Device } from './device';

/** Wednesday evening. Every test starts here, on the server and in the browser. */
export const NOW = '2027-01-06T20:00:00Z';
export const TODAY = '2027-01-06';
export const TABLET = { width: 1024, height: 768 };

interface Fixtures {
  /** The first device; its page is the `page` fixture. */
  device: Device;
  /** Another browser with its own storage. */
  newDevice: (options?: BrowserContextOptions) => Promise<Device>;
}

/** Each worker has the real server to itself. A test fails on anything that the app logs as an error or a warning. */
export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, use) => use(server.address),
  device: [
    async ({ page, server }, use) => {
      const device = new Device(page, server);
      await device.setTime(NOW);
      await use(device);
      expect(device.problems).toEqual([]);
    },
    { auto: true },
  ],
  newDevice: async ({ browser, server }, use) => {
    const devices: Device[] = [];
    await use(async (options) => {
      const device = new Device(await (await browser.newContext(options)).newPage(), server);
      await device.setTime(server.stamp());
      devices.push(device);
      return device;
    });
    for (const device of devices) await device.page.context().close();
    expect(devices.flatMap(({ problems }) => problems)).toEqual([]);
  },
});

export { expect };
