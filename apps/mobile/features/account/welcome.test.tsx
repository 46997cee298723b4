import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Shell } from '@/app/Shell';

test("Android's back button returns to signing in before it leaves the app", async () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const pressBack = () => act(async () => [...listeners].reverse().some((listener) => listener()));
  await renderAsync(
    <SafeAreaProvider>
      <Shell stage="signedOut" />
    </SafeAreaProvider>,
  );
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Create an account' }));

  const android = Platform.OS === 'android';
  expect(await pressBack()).toBe(android);
  expect(screen.queryAllByText('Back to sign-in').length).toBe(android ? 0 : 1);
  expect(await pressBack()).toBe(false);
});
