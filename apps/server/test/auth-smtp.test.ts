import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { readMail } from '../testing/mailbox';
import { TEST_PASSWORD } from '../testing/test-server';
import { serverForFile } from './support';

const inbox = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: ({ username, password }, _session, done) =>
    done(password === 'p@ss' ? null : new Error('Wrong password'), { user: username }),
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('refused') ? new Error(`No mailbox ${address}`) : null),
  async onData(stream, _session, done) {
    inbox.push(await readMail(stream));
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => new Promise((closed) => smtp.close(closed)));

const { api, logLines } = await serverForFile({
  PUBLIC_URL: 'https://habits.example.com',
  SMTP_URL: `smtp://app:p%40ss@127.0.0.1:${smtp.server.address().port}?from=hello@example.com`,
});

test("a deployed server's link arrives by SMTP and signs in", async () => {
  const email = "o'neil+habits@example.com";
  await api.post('/auth/magic', { email });
  const [{ token }] = inbox;
  expect(inbox).toMatchObject([
    { to: email, from: 'hello@example.com', link: `https://habits.example.com/link#${token}` },
  ]);
  expect((await api.post('/auth/magic/redeem', { token })).body.user.email).toBe(email);
});

test("a refused mail is reported without logging its address, and doesn't stop a sign-up", async () => {
  const email = 'refused@example.com';
  expect(await api.post('/auth/magic', { email })).toMatchObject({
    status: 503,
    body: { code: 'mail_failed' },
  });
  expect(logLines.join()).toContain('A mail was not sent');
  expect(logLines.join()).not.toContain(email);
  expect((await api.post('/auth/register', { email, password: TEST_PASSWORD })).status).toBe(200);
});
