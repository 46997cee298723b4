/** The request option for routes that need no sign-in. */
export const ANONYMOUS = { anonymous: true };
