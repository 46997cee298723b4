import * as z from 'zod';
import type { Operation } from '../operation';

export const serviceOperations = {
  getHealth: {
    method: 'get',
    path: '/health',
    summary: 'Whether the server can reach its database',
    public: true,
    response: z.object({ status: z.literal('ok') }),
  },
  getOpenApi: {
    method: 'get',
    path: '/openapi.json',
    summary: 'This document',
    public: true,
    response: z.record(z.string(), z.unknown()),
  },
} satisfies Record<string, Operation>;
