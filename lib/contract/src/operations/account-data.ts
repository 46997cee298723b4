import type { Operation } from '../operation';

export const accountDataOperations = {} satisfies Record<string, Operation>;
