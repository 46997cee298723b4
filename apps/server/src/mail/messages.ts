import { appLinkFor } from '@habit/core';
import type { Mail } from './mailer';

// Lines stay under 76 characters, so that a saved mail isn't encoded and reads well in any editor.

export interface MailedSecrets {
  to: string;
  serverUrl: string;
  token: string;
  code: string;
}

function waysIn({ serverUrl, token, code }: MailedSecrets): string {
  return `${serverUrl}/link#${token}

Or enter this code in the app: ${code.replace(/^\d{4}/, '$& ')}

On a phone that has the app, this link opens it:
${appLinkFor(token)}`;
}

export function signInMail(secrets: MailedSecrets): Mail {
  return {
    to: secrets.to,
    subject: 'Sign in to Habit Dashboard',
    text: `Open this link to sign in, or to set a new password:

${waysIn(secrets)}

The link and the code work once, within 30 minutes. Give them to nobody.
If you didn't ask for them, you can ignore this mail.
`,
  };
}

export function confirmationMail(secrets: MailedSecrets): Mail {
  return {
    to: secrets.to,
    subject: 'Confirm your address for Habit Dashboard',
    text: `Open this link to confirm your address, so that you can always get back
to your entries:

${waysIn(secrets)}

The link and the code work once, within 24 hours. Give them to nobody.
If this wasn't you, someone mistyped their address: ignore this mail.
`,
  };
}

export function addressChangedMail(to: string, newAddress: string): Mail {
  return {
    to,
    subject: 'Your address for Habit Dashboard was changed',
    text: `Your account now signs in with ${newAddress}.

If this wasn't you, open Settings on a device that is still signed in,
and change the address and the password.
`,
  };
}
