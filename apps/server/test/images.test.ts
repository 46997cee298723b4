import { DAY_MS } from '@habit/core';
import { IMAGE_LIMITS, MAX_IMAGE_BYTES } from '@habit/core/images';
import { images } from '@habit/db/schema/images';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { addGoalWithImage, plainImage, rawRequest, uploadImage } from '../testing/images';
import { serverForFile } from './support';

const server = await serverForFile();
const small = await plainImage(40, 30).png().toBuffer();
let member, id;

const addPro = () => server.addMember({ proExpiresAt: '2027-02-01T00:00:00.000Z' });
const upload = (bytes, target = id) => uploadImage(server, member, target, bytes);
const download = async () =>
  Buffer.from(await (await rawRequest(server, member, `/images/${id}`)).arrayBuffer());
const storedCount = () => server.context.db.$count(images, eq(images.userId, member.id));
const editGoal = (fields) =>
  member.put(`/goals/${id}`, { title: 'Sail', updatedAt: server.stamp(1000), ...fields });

beforeEach(async () => {
  server.setClock('2027-01-06T20:00:00Z');
  member = await addPro();
  id = await addGoalWithImage(server, member);
});

test('a photo is stored upright, at most 1,600 px and without its metadata', async () => {
  // Red on the left, lying on its side: turned upright, the red is at the top.
  const photo = await plainImage(3200, 2400, 'blue')
    .composite([{ input: await plainImage(1600, 2400, 'red').png().toBuffer(), left: 0, top: 0 }])
    .withExif({ IFD0: { Make: 'Secret Camera' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(photo.includes('Secret Camera')).toBe(true);
  expect((await upload(photo)).status).toBe(204);

  const stored = await download();
  const metadata = await sharp(stored).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  expect(metadata.exif).toBeUndefined();
  const [red, , blue] = await sharp(stored)
    .extract({ left: 1100, top: 10, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(red - blue).toBeGreaterThan(200);
});

test('a small image is not enlarged, and sending it twice stores one', async () => {
  await upload(small);
  await upload(small);
  expect(await sharp(await download()).metadata()).toMatchObject({ width: 40, height: 30 });
  expect(await storedCount()).toBe(1);
});

test.each([
  ['text', 422, 'not_an_image', async () => Buffer.from('Dear diary')],
  ['an empty file', 422, 'not_an_image', async () => Buffer.alloc(0)],
  [
    'half a JPEG',
    422,
    'not_an_image',
    async () => (await plainImage(900, 900).jpeg().toBuffer()).subarray(0, 2000),
  ],
  [
    'a drawing',
    422,
    'not_an_image',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['over 20 MB', 413, 'too_large', async () => Buffer.concat([small], MAX_IMAGE_BYTES + 1)],
  [
    'over 100 megapixels',
    413,
    'too_many_pixels',
    () => plainImage(10_001, 10_000).jpeg({ optimiseCoding: false }).toBuffer(),
  ],
])('%s is refused, and the goal stays', async (_, status, code, file) => {
  expect(await upload(await file())).toMatchObject({ status, body: { code } });
  expect(await storedCount()).toBe(0);
  expect((await member.get('/goals')).body.items).toHaveLength(1);
});

test('a file of exactly 20 MB is taken', async () => {
  expect((await upload(Buffer.concat([small], MAX_IMAGE_BYTES))).status).toBe(204);
});

test('a body that is not one multipart file, and a path that is not an image, are refused', async () => {
  const cutShort = {
    method: 'PUT',
    headers: { 'content-type': 'multipart/form-data; boundary=x' },
    body: '--x\r\nContent-Dis',
  };
  expect((await rawRequest(server, member, `/images/${id}`, cutShort)).status).toBe(422);
  expect((await member.put(`/images/${id}`, {})).status).toBe(422);
  expect((await editGoal({ imagePath: '../session' })).body.fields).toHaveProperty('imagePath');
});

test('only its owner gets an image or can replace it', async () => {
  await upload(small);
  const other = await addPro();
  expect((await uploadImage(server, other, id, small)).status).toBe(404);
  await other.put(`/goals/${id}`, {
    title: 'Mine',
    imagePath: `images/${id}`,
    updatedAt: server.stamp(),
  });
  expect((await other.get(`/images/${id}`)).status).toBe(404);
  expect((await server.api.get(`/images/${id}`)).status).toBe(401);
  await uploadImage(server, other, id, await plainImage(9, 9).png().toBuffer());
  expect((await sharp(await download()).metadata()).width).toBe(40);
});

test('when Pro lapses, images are hidden but kept, and one picked before is taken for 30 days', async () => {
  const before = `${id}?pickedAt=${server.stamp()}`;
  server.setClock('2027-02-10T00:00:00Z');
  expect((await upload(small)).body.code).toBe('needs_pro');
  expect((await upload(small, before)).status).toBe(204);
  expect((await member.get(`/images/${id}`)).status).toBe(403);
  server.setClock('2027-03-10T00:00:00Z');
  expect((await upload(small, before)).status).toBe(403);
  expect((await member.post('/images/tidy')).body.ids).toEqual([id]);
  await member.change({ proExpiresAt: server.stamp(DAY_MS) });
  expect((await member.get(`/images/${id}`)).headers.get('content-type')).toBe('image/jpeg');
});

test.each([
  ['removed', () => ({ imagePath: null })],
  ['replaced', () => ({ imagePath: `images/${randomUUID()}` })],
  ['of a deleted goal', () => ({ imagePath: `images/${id}`, deletedAt: server.stamp(1000) })],
])('an image that is %s stops being served, and is tidied away', async (_, fields) => {
  await upload(small);
  await editGoal(fields());
  expect((await member.get(`/images/${id}`)).status).toBe(404);
  expect((await member.post('/images/tidy')).body.ids).toEqual([]);
  expect(await storedCount()).toBe(0);
});

test('the limit per user holds for uploads that arrive together', async () => {
  const ids = [id];
  while (ids.length < IMAGE_LIMITS.perUser + 3) ids.push(await addGoalWithImage(server, member));
  const last = ids.splice(-5);
  await server.context.db
    .insert(images)
    .values(
      ids.map((each) => ({ userId: member.id, id: each, jpeg: small, createdAt: server.stamp() })),
    );
  const answers = await Promise.all(last.map((each) => upload(small, each)));
  expect(answers.filter(({ body }) => body?.code === 'too_many_images')).toHaveLength(3);
  expect(await storedCount()).toBe(IMAGE_LIMITS.perUser);
});
