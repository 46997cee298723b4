import { clearInitialURL, useLinkingURL } from 'expo-linking';

/** The token of the mailed link that the app was opened with; empty without one. */
export function useMailToken(): string {
  return useLinkingURL()?.split('#')[1] ?? '';
}

/** Each sign-in and sign-out starts navigation again from the address that launched the app. */
export const forgetMailToken = clearInitialURL;

/** Only the web app has another app to hand a link to. */
export const openInApp: ((token: string) => void) | undefined = undefined;
