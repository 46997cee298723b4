import express from 'express';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import * as z from 'zod';

const PORT_RULE = 'must be a number from 0 to 65535';
const TIMEOUT_RULE = 'must be a number of seconds from 0.1 to 300';

function webAddress(example: string): z.ZodURL {
  return z.url({ protocol: /^https?$/, error: `must look like ${example}`, abort: true });
}

/** Express checks the list as it is set, but would take a count of proxies, like 1, for an address. */
function isProxyList(list: string): boolean {
  try {
    express().set('trust proxy', list);
    return !/^\d+$/.test(list);
  } catch {
    return false;
  }
}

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
    PUBLIC_URL: webAddress('https://habits.example.com')
      .transform((url) => new URL(url).origin)
      .optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host' })
      .optional(),
    TRUSTED_PROXIES: z
      .string()
      .refine(isProxyList, 'must list addresses or subnets, like 10.0.0.5, 172.16.0.0/12')
      .default('loopback'),
    OPERATOR_NAME: z.string().optional(),
    OPERATOR_CONTACT: z.string().optional(),
    TERMS_URL: webAddress('https://example.com/terms').optional(),
    MODEL_URL: webAddress('http://host:11434/v1')
      .refine((url) => !/^[^/]*\/\/[^/]*@/.test(url), 'must hold no password; use MODEL_API_KEY')
      .transform((url) => url.replace(/\/+(chat\/completions\/?)?$/, ''))
      .transform((url) => (new URL(url).pathname === '/' ? `${url}/v1` : url))
      .optional(),
    MODEL_NAME: z.string().optional(),
    MODEL_API_KEY: z.string().optional(),
    MODEL_TIMEOUT: z.coerce
      .number(TIMEOUT_RULE)
      .min(0.1, TIMEOUT_RULE)
      .max(300, TIMEOUT_RULE)
      .default(120),
  })
  .refine((given) => !given.PUBLIC_URL || given.SMTP_URL, {
    path: ['SMTP_URL'],
    error: 'is needed when PUBLIC_URL is set',
  })
  .refine((given) => !given.MODEL_URL || given.MODEL_NAME, {
    path: ['MODEL_NAME'],
    error: 'is needed when MODEL_URL is set',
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
