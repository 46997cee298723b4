import type { Operation } from '../operation';

export const imageOperations = {} satisfies Record<string, Operation>;
