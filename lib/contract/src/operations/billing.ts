import type { Operation } from '../operation';

export const billingOperations = {} satisfies Record<string, Operation>;
