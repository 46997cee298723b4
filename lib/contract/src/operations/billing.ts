import { userSchema } from '@habit/core';
import * as z from 'zod';
import type { Operation } from '../operation';

const MAX_RECEIPT_LENGTH = 100_000;

export const billingOperations = {
  getBilling: {
    method: 'get',
    path: '/billing',
    summary: 'The store whose receipts this server takes; null when it sells nothing',
    response: z.object({ store: z.string().nullable() }),
  },
  redeemReceipt: {
    method: 'post',
    path: '/billing/receipts',
    summary: 'Turn a store receipt into Pro; sending it again changes nothing',
    body: z.object({ receipt: z.string().max(MAX_RECEIPT_LENGTH) }),
    response: userSchema,
  },
} satisfies Record<string, Operation>;
