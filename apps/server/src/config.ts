import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import * as z from 'zod';

const PORT_RULE = 'must be a number from 0 to 65535';

const settings = z
  .object({
    PORT: z.coerce
      .number(PORT_RULE)
      .int(PORT_RULE)
      .min(0, PORT_RULE)
      .max(65535, PORT_RULE)
      .default(8080),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z
      .string()
      .transform((path) => resolve(path))
      .prefault(join(homedir(), '.habit-dashboard')),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
      .optional(),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, error: 'must look like https://habits.example.com' })
      .transform((url) => new URL(url).origin)
      .optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host' })
      .optional(),
    TRUSTED_PROXIES: z.string().default('loopback'),
  })
  .refine((given) => !given.PUBLIC_URL || given.SMTP_URL, {
    path: ['SMTP_URL'],
    error: 'is needed when PUBLIC_URL is set',
  });

/** With `PUBLIC_URL` the server is deployed; without it, local. */
export type Config = z.output<typeof settings>;

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = settings.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('; '),
  );
}
