import { create } from 'zustand';

/** `open` is set while a newer release is ready. It restarts the app. */
export const useNewRelease = create<{ open?: () => void }>(() => ({}));

/** On a phone, new releases come from its app store. */
export function followReleases(): void {}
