import type { Member, TestServer } from '@habit/server/testing/test-server';
import { expectAccessible, expectToHoldWhenCramped } from './support/accessibility';
import { expect, test, TODAY } from './support/test';

async function addNamed(server: TestServer, displayName: string): Promise<Member> {
  const member = await server.addMember();
  await member.put('/me', { displayName, updatedAt: server.stamp() });
  return member;
}

const post = async (author: Member, text: string) =>
  (await author.post('/posts', { type: 'win', text })).body;

const feedOf = async (member: Member) => (await member.get('/posts')).body.items;

// The server outlives a test, and everyone shares its feed.
test.beforeEach(({ server }) => server.context.database.query('delete from posts', []));

test('a first post asks for a name, survives a lost reply, takes a comment and is deleted', async ({
  device,
  page,
}) => {
  const text = '<b>Ran</b> 5 km <img src=x onerror=alert(1)>';
  const member = await device.start({}, '/community');
  await device.tap('Write the first post');
  await page.getByRole('textbox', { name: 'Your post' }).fill(text);
  await page.getByRole('radio', { name: 'Reflection' }).tap();
  await device.tap('Post');
  await expect(device.text('Choose a name to post under')).toBeVisible();
  await page.getByRole('textbox', { name: 'Display name' }).fill(member.email);
  await expect(device.text("Use a name that isn't an e-mail address")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ada');

  await page.route('**/api/posts', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await device.tap('Post');
  await expect(device.text('No connection – try again')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Your post' })).toHaveValue(text);
  await page.unrouteAll();
  await device.tap('Post');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await feedOf(member)).toMatchObject([{ text, type: 'reflection', authorName: 'Ada' }]);

  await device.tap(text);
  await device.tap('Write a comment');
  await page.getByRole('textbox', { name: 'Your comment' }).fill('And again tomorrow');
  await device.tap('Comment');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(device.text('And again tomorrow')).toBeVisible();
  await expect(device.button('1 comment')).toBeVisible();
  await expectAccessible(page);
  await device.tap('Delete comment');
  await device.tap('Delete');
  await expect(device.text('No comments yet')).toBeVisible();
  await device.tap('Delete post');
  await device.tap('Delete');
  await expect(device.text('No posts yet')).toBeVisible();
});

test('acceptance 12: unliking returns the count, and a bookmarked post is under Bookmarks', async ({
  device,
  page,
  server,
}) => {
  const ben = await addNamed(server, 'Ben');
  await post(ben, 'Not this one');
  const { id } = await post(ben, 'Slept eight hours');
  await ben.put(`/posts/${id}/like`);
  await device.start({}, '/community');
  const card = page.getByRole('article').filter({ hasText: 'Slept eight hours' });
  const storedLikes = async () => (await feedOf(ben))[0].likeCount;

  await device.tap('Like, 1 like');
  await expect.poll(storedLikes).toBe(2);
  await device.tap('Unlike, 2 likes');
  await expect.poll(storedLikes).toBe(1);

  const held = new Promise<() => Promise<void>>((resolve) => {
    void page.route('**/like', (route) => resolve(() => route.abort()));
  });
  await device.tap('Like, 1 like');
  await expect(device.button('Unlike, 2 likes')).toBeVisible();
  await held.then((fail) => fail());
  await expect(device.text(/^Your like wasn't changed/)).toBeVisible();
  await expect(device.button('Like, 1 like')).toBeVisible();

  await card.getByRole('button', { name: 'Bookmark' }).tap();
  await page.getByRole('radio', { name: 'Bookmarks' }).tap();
  await expect(page.getByRole('article')).toHaveText([/Slept eight hours/]);
  await expectAccessible(page);
  await expectToHoldWhenCramped(page);
  await device.tap('Remove bookmark');
  await expect(device.text('No bookmarks yet')).toBeVisible();
});

test('three reports hide a post until a moderator restores it', async ({
  device,
  newDevice,
  page,
  server,
}) => {
  const { id } = await post(await addNamed(server, 'Ben'), 'Buy my course');
  for (const name of ['Cy', 'Di'])
    await (await addNamed(server, name)).post(`/posts/${id}/flags`, { reason: 'Spam' });
  await device.start({}, '/community');
  await device.tap('Report or block Ben');
  await device.tap('Report');
  await expect(device.text('Choose a reason')).toBeVisible();
  await page.getByRole('radio', { name: 'Spam' }).tap();
  await page.getByRole('textbox', { name: 'Details' }).fill('An advert');
  await device.tap('Report');
  await expect(device.text('No posts yet')).toBeVisible();
  await expect(device.text('Moderation')).toBeHidden();
  await page.goto(`/community/${id}`);
  await expect(device.text('This post is no longer here')).toBeVisible();

  const desk = await newDevice();
  await (await desk.start()).change({ isModerator: true });
  await desk.page.goto('/community');
  await desk.tap(/^Moderation/);
  for (const reason of ['Spam (2 reports)', 'Spam: An advert'])
    await expect(desk.text(reason)).toBeVisible();
  await expectAccessible(desk.page);
  await desk.tap('Keep hidden');
  await expect(desk.text('Nothing to review')).toBeVisible();
  await desk.page.getByRole('radio', { name: 'Hidden' }).tap();
  await desk.tap('Restore');
  await expect(desk.text('Nothing is hidden')).toBeVisible();

  await device.tap('Go to the feed');
  await expect(device.button('Buy my course')).toBeVisible();
});

test("a day's 21st post is refused and keeps its text, which goes through the next day", async ({
  device,
  page,
  server,
}) => {
  const member = await addNamed(server, 'Ada');
  for (let count = 1; count <= 20; count++) await post(member, `Post ${count}`);
  await device.signIn(member);
  await device.tap('Start tracking');
  await page.getByRole('tab', { name: 'Community' }).tap();
  await device.tap('New post');
  await page.getByRole('textbox', { name: 'Your post' }).fill('One more');
  await device.tap('Post');
  await expect(device.text(/^You can post 20 times a day/)).toBeVisible();
  await device.moveTo('2027-01-07T00:01:00Z');
  await device.tap('Post');
  await expect(device.button('One more')).toBeVisible();
});

test('the feed pages, stays readable offline, and forgets what is gone', async ({
  device,
  page,
  server,
}) => {
  const [ben, cy] = [await addNamed(server, 'Ben'), await addNamed(server, 'Cy')];
  for (let day = 1; day <= 24; day++) await post(day % 2 ? ben : cy, `Day ${day}`);
  const { id } = await post(ben, 'Soon gone');
  await device.start({}, '/community');
  await expect(async () => {
    await page.getByRole('article').last().scrollIntoViewIfNeeded();
    await expect(device.button('Day 1')).toBeVisible({ timeout: 500 });
  }).toPass();
  await ben.delete(`/posts/${id}`);
  await post(cy, 'Just in');
  await device.tap('Refresh');
  await expect(device.button('Just in')).toBeInViewport();
  await expect(device.button('Soon gone')).toBeHidden();

  await page.context().setOffline(true);
  await expect(device.text(/^Offline/)).toBeVisible();
  await expect(device.button('New post')).toBeHidden();
  await page.getByRole('radio', { name: 'Bookmarks' }).tap();
  await expect(device.text('The community needs a connection.')).toBeVisible();
  await expect(device.button('Try again')).toBeHidden();
  await page.getByRole('radio', { name: 'Feed' }).tap();
  await page.context().setOffline(false);
  await expect(device.button('New post')).toBeVisible();

  // A second tab starts from what the first has written to disk, with the server out of reach.
  const tab = await page.context().newPage();
  await tab.route('**/api/**', (route) => route.abort());
  await expect(async () => {
    await tab.goto('/community');
    await expect(tab.getByText('Just in')).toBeVisible({ timeout: 5000 });
  }).toPass();
  await expect(tab.getByText(/^Offline\. You can read/)).toBeVisible();
  await expect(tab.getByText('Soon gone')).toBeHidden();
  await tab.unrouteAll();
  await expect(tab.getByRole('button', { name: 'New post' })).toBeVisible();
});

test('a blocked member is out of the feed until unblocked in Settings', async ({
  device,
  server,
}) => {
  await post(await addNamed(server, 'Ben'), 'Up at five');
  await device.start({}, '/community');
  await device.tap('Report or block Ben');
  await device.tap('Block Ben');
  await device.tap('Block');
  await expect(device.text('No posts yet')).toBeVisible();
  await device.openFromMenu('Settings');
  await device.tap('Unblock Ben');
  await expect(device.text('Blocked members')).toBeHidden();
  await device.tap('Back');
  await expect(device.button('Up at five')).toBeVisible();
});

test('a win from a check-in is posted only after a tap and a yes', async ({ device, page }) => {
  const member = await device.start();
  await device.checkIn(7, ['Ran 5 km', 'Called Mum', 'Kept to myself']);
  await page.goto(`/history/${TODAY}`);
  await device.tap('Share with the community: Ran 5 km');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ada');
  await device.tap('Post');
  await device.tap('Share with the community: Kept to myself');
  await device.tap('Cancel');
  await device.tap('Share with the community: Called Mum');
  await device.tap('Share');
  await expect(device.button('Shared with the community')).toHaveCount(2);
  expect(await feedOf(member)).toMatchObject([{ text: 'Called Mum' }, { text: 'Ran 5 km' }]);
});
