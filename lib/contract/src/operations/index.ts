import type { Operation } from '../operation';
import { accountDataOperations } from './account-data';
import { authOperations } from './auth';
import { billingOperations } from './billing';
import { communityOperations } from './community';
import { imageOperations } from './images';
import { meOperations } from './me';
import { recordOperations } from './records';
import { reportOperations } from './reports';
import { serviceOperations } from './service';
import { syncOperations } from './sync';

/** Every route, by the name of its function in the generated client. */
export const operations: Record<string, Operation> = {
  ...serviceOperations,
  ...authOperations,
  ...meOperations,
  ...accountDataOperations,
  ...recordOperations,
  ...syncOperations,
  ...imageOperations,
  ...billingOperations,
  ...reportOperations,
  ...communityOperations,
};
