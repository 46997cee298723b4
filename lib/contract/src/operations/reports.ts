import type { Operation } from '../operation';

export const reportOperations = {} satisfies Record<string, Operation>;
