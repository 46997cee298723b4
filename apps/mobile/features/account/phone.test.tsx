import { getMe } from '@habit/contract/client';
import { http } from '@habit/contract/send';
import { appLinkFor } from '@habit/core';
import { onlineManager } from '@tanstack/react-query';
import { fireEventAsync, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Shell } from '@/app/Shell';
import { connectApi } from '@/data/api';
import { currentUserId, endSession } from '@/data/session';
import { signInBy } from '@/data/sign-in';
import { tokenStorage } from '@/device/tokens';

const mockKeychain = new Map();
let mockLaunchUrl = null;
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockKeychain.set(key, value),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  useLinkingURL: () => mockLaunchUrl,
  clearInitialURL: () => (mockLaunchUrl = null),
}));

const user = { id: 'ana', email: 'ana@example.com' };
const ANSWERS = {
  '/auth/magic/preview': { email: user.email, purpose: 'signIn' },
  '/auth/magic/redeem': { accessToken: 'access', refreshToken: 'refresh', user },
};

beforeAll(async () => {
  await tokenStorage.write({ refreshToken: 'left over', user });
  http.defaults.adapter = (config) => Promise.reject(new AxiosError('Offline', undefined, config));
  connectApi();
});

test('a phone revokes what a reinstall left, signs in by its link, and revokes an offline sign-out later', async () => {
  const offline = http.defaults.adapter;
  const requests = [];
  const online = async (config) => {
    requests.push([config.url, JSON.parse(config.data)]);
    return { status: 200, data: ANSWERS[config.url], headers: {}, config };
  };
  http.defaults.adapter = online;
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  await waitFor(() => expect(mockKeychain.size).toBe(0));

  mockLaunchUrl = appLinkFor('mailed-token');
  Linking.getInitialURL.mockResolvedValue(mockLaunchUrl);
  await renderAsync(
    <SafeAreaProvider>
      <Shell stage="signedOut" />
    </SafeAreaProvider>,
  );
  await screen.findByText('Sign in as ana@example.com');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Continue' }));
  await waitFor(() => expect(currentUserId()).toBe(user.id));
  expect(await tokenStorage.read()).toMatchObject({ refreshToken: 'refresh' });
  await screen.unmountAsync();

  const refused = jest.fn(offline);
  http.defaults.adapter = refused;
  onlineManager.setOnline(false);
  await endSession('remove');
  await waitFor(() => expect(refused).toHaveBeenCalled());
  expect(currentUserId()).toBeUndefined();
  http.defaults.adapter = online;
  onlineManager.setOnline(true);
  await waitFor(() => expect(mockKeychain.size).toBe(0));
  expect(requests).toEqual([
    ['/auth/logout', { refreshToken: 'left over' }],
    ['/auth/magic/preview', { token: 'mailed-token' }],
    ['/auth/magic/redeem', { token: 'mailed-token' }],
    ['/auth/logout', { refreshToken: 'refresh' }],
  ]);
});

test.each([200, 401])(
  'a request answered with %i after another user has signed in is neither delivered nor sent again',
  async (status) => {
    const become = (id) =>
      signInBy(async () => ({ accessToken: id, refreshToken: id, user: { id } }));
    const sent = [];
    http.defaults.adapter = async (config) => {
      if (config.url === '/auth/logout') return { status: 204, headers: {}, config };
      sent.push(config.headers.Authorization);
      await endSession('keep');
      await become('ben');
      const response = { status, data: { code: 'account_deleted' }, headers: {}, config };
      if (status === 200) return response;
      throw new AxiosError('Refused', undefined, config, undefined, response);
    };
    await endSession('remove');
    await become('ana');
    await expect(getMe()).rejects.toMatchObject({ code: AxiosError.ERR_CANCELED });
    await expect(getMe({ userId: 'ana' })).rejects.toMatchObject({ code: AxiosError.ERR_CANCELED });
    expect(sent).toEqual(['Bearer ana']);
    expect(currentUserId()).toBe('ben');
  },
);
