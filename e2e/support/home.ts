import { expect, type Page } from '@playwright/test';

export async function expectScore(page: Page, score: string, day = 'Today'): Promise<void> {
  await expect(page.getByRole('button', { name: `${day}'s score: ${score}.` })).toBeVisible();
}

export async function expectStreak(page: Page, days: number): Promise<void> {
  await expect(
    page.getByRole('group', { name: new RegExp(`^Streak, ${days}, day`) }),
  ).toBeVisible();
}
