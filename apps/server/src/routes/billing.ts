import type { Context } from '../context';
import type { Route } from '../http/route';

export function billingRoutes(_context: Context): Route[] {
  return [];
}
