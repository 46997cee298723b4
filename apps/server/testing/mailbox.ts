import { simpleParser } from 'mailparser';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import type { TestServer } from './test-server';

export interface ReceivedMail {
  to: string | undefined;
  from: string | undefined;
  subject: string | undefined;
  link: string;
  token: string;
  code: string;
}

export async function readMail(source: Parameters<typeof simpleParser>[0]): Promise<ReceivedMail> {
  const { to, from, subject, text = '' } = await simpleParser(source);
  const [link = '', token = ''] = /^http\S+#(\S+)/m.exec(text) ?? [];
  const [code = ''] = /\d{4} \d{4}/.exec(text) ?? [];
  const recipient = [to].flat()[0]?.value[0]?.address;
  return { to: recipient, from: from?.value[0]?.address, subject, link, token, code };
}

/** Waits for a mail to that address among a local server's files, and takes it away. */
export async function takeMail(server: TestServer, email: string): Promise<ReceivedMail> {
  const folder = join(server.context.config.DATA_DIR, 'mail');
  for (let look = 0; look < 300; look++) {
    for (const name of existsSync(folder) ? readdirSync(folder).sort() : []) {
      const mail = await readMail(readFileSync(join(folder, name)));
      if (mail.to !== email) continue;
      rmSync(join(folder, name));
      return mail;
    }
    await pause(50);
  }
  throw new Error(`No mail came for ${email}`);
}
