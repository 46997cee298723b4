import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'tokens';

export interface Tokens {
  accessToken?: string;
  refreshToken?: string;
  /** By the device's clock. */
  receivedAt?: number;
  /** Whose they are. */
  user?: { id: string };
}

export interface TokenStorage {
  /** Sent with every request. */
  headers: Record<string, string>;
  /** False only when there is surely nothing to revoke. */
  mayHoldSignIn(): Promise<boolean>;
  read(): Promise<Tokens>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

export const tokenStorage: TokenStorage = {
  headers: {},
  mayHoldSignIn: async () => (await getItemAsync(KEY)) !== null,
  read: async () => JSON.parse((await getItemAsync(KEY)) ?? '{}') as Tokens,
  write: ({ user, ...tokens }) =>
    setItemAsync(KEY, JSON.stringify({ ...tokens, user: { id: user?.id } })),
  clear: () => deleteItemAsync(KEY),
};
