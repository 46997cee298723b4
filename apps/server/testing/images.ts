import { randomUUID } from 'node:crypto';
import sharp, { type Sharp } from 'sharp';
import type { Answer } from './api-client';
import type { Member, TestServer } from './test-server';

export function plainImage(width: number, height: number, background = '#336699'): Sharp {
  return sharp({ create: { width, height, channels: 3, background }, limitInputPixels: false });
}

/** Saves a goal that names a new image, and resolves with the id that they share. */
export async function addGoalWithImage(server: TestServer, member: Member): Promise<string> {
  const id = randomUUID();
  await member.put(`/goals/${id}`, {
    title: 'Sail',
    imagePath: `images/${id}`,
    updatedAt: server.stamp(),
  });
  return id;
}

/** A request whose body or answer isn't JSON. */
export async function rawRequest(
  server: TestServer,
  member: Member,
  path: string,
  init: RequestInit = {},
): Promise<Response> {
  const headers = { ...init.headers, authorization: `Bearer ${await member.accessToken()}` };
  return fetch(`${server.address}/api${path}`, { ...init, headers });
}

export async function uploadImage(
  server: TestServer,
  member: Member,
  idAndQuery: string,
  bytes: Uint8Array,
): Promise<Pick<Answer, 'status' | 'body'>> {
  const body = new FormData();
  body.append('image', new Blob([new Uint8Array(bytes)]), 'photo.jpg');
  const response = await rawRequest(server, member, `/images/${idAndQuery}`, {
    method: 'PUT',
    body,
  });
  return { status: response.status, body: response.ok ? undefined : await response.json() };
}
