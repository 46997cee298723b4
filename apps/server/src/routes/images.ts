import type { Context } from '../context';
import type { Route } from '../http/route';

export function imageRoutes(_context: Context): Route[] {
  return [];
}
