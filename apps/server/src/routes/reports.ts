import type { Context } from '../context';
import type { Route } from '../http/route';

export function reportRoutes(_context: Context): Route[] {
  return [];
}
