import type { Context } from '../context';
import type { Route } from '../http/route';

export function accountDataRoutes(_context: Context): Route[] {
  return [];
}
