/** Android's back button already goes to the topmost modal. */
export function useBrowserBack(_listener: (() => void) | undefined): void {}

/** A phone can't ask before an app is closed. */
export function useAskBeforeUnload(_ask: boolean): void {}
