import type { Context } from '../context';
import type { Route } from '../http/route';

export function communityRoutes(_context: Context): Route[] {
  return [];
}
