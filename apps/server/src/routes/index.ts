import type { Context } from '../context';
import type { Route } from '../http/route';
import { accountDataRoutes } from './account-data';
import { authRoutes } from './auth';
import { billingRoutes } from './billing';
import { communityRoutes } from './community';
import { imageRoutes } from './images';
import { meRoutes } from './me';
import { recordRoutes } from './records';
import { reportRoutes } from './reports';
import { serviceRoutes } from './service';
import { syncRoutes } from './sync';

export function allRoutes(context: Context): Route[] {
  return [
    syncRoutes,
    recordRoutes,
    serviceRoutes,
    authRoutes,
    meRoutes,
    accountDataRoutes,
    imageRoutes,
    billingRoutes,
    reportRoutes,
    communityRoutes,
  ].flatMap((routesOf) => routesOf(context));
}
