import type { Db } from '@habit/db/database';
import { secrets } from '@habit/db/schema/secrets';
import { createHmac, randomBytes, webcrypto } from 'node:crypto';

export interface SigningKeys {
  /** Imported once: importing for each request costs a large share of the throughput. */
  accessTokens: webcrypto.CryptoKey;
  /** A keyed hash. Different purposes give unrelated results. */
  sign(purpose: string, message: string): string;
}

/** The first server to start makes the secret; the others read it. */
export async function loadSigningKeys(db: Db): Promise<SigningKeys> {
  const [secret] = await db
    .insert(secrets)
    .values({ name: 'signing', value: randomBytes(32).toString('base64url') })
    .onConflictDoUpdate({ target: secrets.name, set: { name: 'signing' } })
    .returning();
  const sign: SigningKeys['sign'] = (purpose, message) =>
    createHmac('sha256', secret!.value).update(`${purpose}\n${message}`).digest('base64url');
  const accessTokens = await webcrypto.subtle.importKey(
    'raw',
    Buffer.from(sign('access tokens', '')),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  return { accessTokens, sign };
}
