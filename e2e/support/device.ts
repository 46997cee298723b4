import { generateHistory, pushAll, type HistoryShape } from '@habit/server/testing/history';
import { TEST_PASSWORD, type Member, type TestServer } from '@habit/server/testing/test-server';
import { expect, type Locator, type Page } from '@playwright/test';

/** The browser's own reports of what a test has asked for: a refusal, no network, no service worker. */
const EXPECTED_NOISE = /^Failed to load resource|Service Worker registration blocked/;

export interface Setup extends Partial<HistoryShape> {
  pro?: boolean;
}

/** One browser, used as a person would use it. */
export class Device {
  readonly problems: string[] = [];

  constructor(
    readonly page: Page,
    private readonly server: TestServer,
  ) {
    page.on('pageerror', (error) => this.problems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type()) && !EXPECTED_NOISE.test(message.text()))
        this.problems.push(message.text());
    });
  }

  /** Sets this browser's clock and the server's. Both run on from there. */
  async setTime(instant: string): Promise<void> {
    this.server.setClock(instant);
    await this.page.clock.setSystemTime(instant);
  }

  async comeToForeground(): Promise<void> {
    await this.page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
    );
  }

  /** Leaves the app in the background until that instant. */
  async moveTo(instant: string): Promise<void> {
    await this.setTime(instant);
    await this.comeToForeground();
  }

  async signIn({ email }: Pick<Member, 'email'>): Promise<void> {
    await this.page.goto('/');
    await this.page.getByRole('textbox', { name: 'E-mail' }).fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
    await this.tap('Sign in');
    await expect(this.button('Sign in')).toBeHidden();
  }

  /** Signs in to a new account that has the six default areas and whatever else is asked for, and opens `path`. */
  async start({ pro, ...shape }: Setup = {}, path = '/'): Promise<Member> {
    const member = await this.server.addMember({
      createdAt: '2020-01-01T00:00:00.000Z',
      proExpiresAt: pro ? '2030-01-01T00:00:00.000Z' : null,
    });
    await pushAll(
      member,
      generateHistory({
        until: this.server.stamp().slice(0, 10),
        days: 0,
        rules: 0,
        tasks: 0,
        triggers: 0,
        ...shape,
      }),
    );
    await this.signIn(member);
    await expect(this.page.getByRole('group', { name: /^Streak/ })).toBeVisible();
    if (path !== '/') await this.page.goto(path);
    return member;
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  tap(name: string | RegExp): Promise<void> {
    return this.button(name).last().tap();
  }

  /** Screens behind the current one stay in the page, so this looks only at what is showing. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async openFromMenu(name: string): Promise<void> {
    await this.tap('Menu');
    await this.page.getByRole('navigation').getByRole('button', { name }).tap();
  }

  /** Taps a slider where that value is. */
  async setSlider(name: string | RegExp, value: number): Promise<void> {
    const slider = this.page.getByRole('slider', { name });
    await slider.getByText(String(value), { exact: true }).tap();
    await expect(slider).toHaveAttribute('aria-valuenow', String(value));
  }

  async scoreAll(value: number): Promise<void> {
    const sliders = this.page.getByRole('slider');
    // The form's lower part is drawn a moment after its top.
    await this.page.getByRole('radiogroup', { name: 'Mood' }).waitFor();
    for (const slider of await sliders.all())
      await slider.getByText(String(value), { exact: true }).tap();
  }

  chooseMood(name: string): Promise<void> {
    return this.page.getByRole('radio', { name }).tap();
  }

  /** From Home: the same score for every area, a mood, any wins, and Save. */
  async checkIn(score: number, wins: string[] = []): Promise<void> {
    await this.tap('Check in');
    await this.scoreAll(score);
    await this.chooseMood('Good');
    for (const [index, win] of wins.entries())
      await this.page.getByRole('textbox', { name: `Win ${index + 1}` }).fill(win);
    await this.tap('Save');
    await expect(this.button('Edit check-in')).toBeVisible();
  }

  /** A real touch that goes down on the middle of something, moves, and lifts. */
  async swipe(from: Locator, { x = 0, y = 0, restMs = 0 }): Promise<void> {
    const STEPS = 12;
    const box = (await from.boundingBox())!;
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= STEPS; step++) {
      const touchPoints = [
        {
          x: box.x + box.width / 2 + (x * step) / STEPS,
          y: box.y + box.height / 2 + (y * step) / STEPS,
        },
      ];
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
      await this.page.waitForTimeout(25);
    }
    await this.page.waitForTimeout(restMs);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  }
}
