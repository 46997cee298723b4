import { toStamp } from '@habit/core';
import { modelConsents } from '@habit/db/schema/model-consents';
import { and, eq } from 'drizzle-orm';
import { createHash } from 'node:crypto';
import type { Config } from '../config';
import type { Context } from '../context';

export interface Consent {
  model: string | null;
  agreed: boolean;
}

function recipientOf({ MODEL_URL, MODEL_NAME }: Config): string {
  return createHash('sha256').update(`${MODEL_URL} ${MODEL_NAME}`).digest('hex');
}

export async function readConsent({ config, db }: Context, userId: string): Promise<Consent> {
  if (!config.MODEL_URL || !config.MODEL_NAME) return { model: null, agreed: false };
  const given = await db.$count(
    modelConsents,
    and(eq(modelConsents.userId, userId), eq(modelConsents.recipient, recipientOf(config))),
  );
  return { model: config.MODEL_NAME, agreed: given > 0 };
}

export async function giveConsent({ config, db, now }: Context, userId: string): Promise<void> {
  const consent = { recipient: recipientOf(config), createdAt: toStamp(now()) };
  await db
    .insert(modelConsents)
    .values({ userId, ...consent })
    .onConflictDoUpdate({ target: modelConsents.userId, set: consent });
}

export async function withdrawConsent({ db }: Context, userId: string): Promise<void> {
  await db.delete(modelConsents).where(eq(modelConsents.userId, userId));
}
