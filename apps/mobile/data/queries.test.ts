import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { AxiosError } from 'axios';
import { expect, test, vi } from 'vitest';
import { createQueryClient, createQueryPersister } from './queries';

const values = vi.hoisted(() => new Map());
vi.mock('@/device/storage', () => ({
  storage: {
    get: async (key) => values.get(key) ?? null,
    update: async (key, change) => void values.set(key, change(values.get(key) ?? null)),
  },
}));
vi.mock('./session', () => ({ useSession: { getState: () => ({ user: { id: 'me' } }) } }));

test('data stays on the disk after a failed refetch, and the token in the error does not', async () => {
  const [before, after] = [createQueryClient(), createQueryClient()];
  const persister = createQueryPersister('me');
  const failure = new AxiosError('Offline', 'ERR_NETWORK', {
    headers: { Authorization: 'secret' },
  });
  before.setQueryData(['reports'], ['January']);
  await before.prefetchQuery({ queryKey: ['reports'], queryFn: () => Promise.reject(failure) });
  await persistQueryClientSave({ queryClient: before, persister });
  await persistQueryClientRestore({ queryClient: after, persister });
  expect(after.getQueryData(['reports'])).toEqual(['January']);
  expect([...values.values()].join()).not.toContain('secret');
});
