/** A request with this header keeps its refresh token in an HttpOnly cookie. Other sites can't send it. */
export const COOKIE_SESSION_HEADER = 'x-cookie-session';
