/** The web app is served by its own server. */
export const serverUrl = window.location.origin;
