import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

// React Native's stand-in for AppState never calls a listener.
beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
});

export async function comeToForeground(): Promise<void> {
  await act(async () => listeners.forEach((listener) => listener('active')));
}
