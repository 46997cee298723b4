import type { Operation } from '../operation';

export const communityOperations = {} satisfies Record<string, Operation>;
