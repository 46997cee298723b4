import { toStamp } from '@habit/core';
import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import type { Context } from '../context';
import { ApiError } from '../http/errors';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

function defaultSender({ url }: Context): string {
  return `Habit Dashboard <no-reply@${new URL(url).hostname}>`;
}

async function sendBySmtp(context: Context, smtpUrl: string, mail: Mail): Promise<void> {
  const url = new URL(smtpUrl);
  const from = url.searchParams.get('from') ?? defaultSender(context);
  url.searchParams.delete('from');
  await createTransport({
    url: url.href,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  }).sendMail({ ...mail, from });
}

async function saveAsFile(context: Context, mail: Mail): Promise<void> {
  const { config, log, now } = context;
  const { message } = await createTransport({ streamTransport: true, buffer: true }).sendMail({
    ...mail,
    from: defaultSender(context),
  });
  const folder = join(config.DATA_DIR, 'mail');
  const name = `${toStamp(now()).replaceAll(':', '-')}-${randomUUID().slice(0, 8)}.eml`;
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(join(folder, name), message);
  log.info(`SMTP_URL is not set, so a mail was saved as ${join(folder, name)}`);
}

/** Resolves with whether the mail left. A failure is logged. */
export async function trySending(context: Context, mail: Mail): Promise<boolean> {
  const { SMTP_URL } = context.config;
  try {
    await (SMTP_URL ? sendBySmtp(context, SMTP_URL, mail) : saveAsFile(context, mail));
    return true;
  } catch (error) {
    context.log.error({ err: error }, 'A mail was not sent');
    return false;
  }
}

/** For a mail that someone is waiting for. */
export async function sendMail(context: Context, mail: Mail): Promise<void> {
  if (await trySending(context, mail)) return;
  throw new ApiError(503, {
    code: 'mail_failed',
    message: "The mail couldn't be sent. Check the address, or try again later.",
  });
}
