import { defaultProfile, toStamp, type User } from '@habit/core';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { MemberApp } from '@/app/MemberApp';
import { GestureRoot } from '@/components/GestureRoot';
import { Overlays } from '@/components/Overlays';
import { MemberContext } from '@/data/member-context';
import { newId } from '@/data/new-id';
import { createQueryClient } from '@/data/queries';
import { beginSession, useSession } from '@/data/session';
import type { Edit } from '@/data/store/entry';
import type { RecordStore } from '@/data/store/record-store';
import { createSync } from '@/data/sync/start-sync';

export interface Account {
  /** Written to the store before anything is drawn. */
  records?: Edit[];
  user?: Partial<User>;
}

/** Signs in to a new account, whose real record store is on AsyncStorage's stand-in. */
async function signIn({ records = [], user }: Account = {}): Promise<RecordStore> {
  await beginSession({
    id: newId(),
    email: 'member@example.com',
    emailConfirmed: true,
    hasPassword: true,
    createdAt: toStamp(Date.now()),
    isPro: false,
    proExpiresAt: null,
    isModerator: false,
    onboarded: true,
    timezone: 'UTC',
    ...defaultProfile,
    ...user,
  });
  const store = useSession.getState().store!;
  await store.write(...records);
  return store;
}

async function renderOnPhone(content: ReactElement): Promise<void> {
  await renderAsync(
    <GestureRoot>
      <SafeAreaProvider>
        {content}
        <Overlays />
      </SafeAreaProvider>
    </GestureRoot>,
  );
}

/** The whole app, opened on Home. */
export async function renderApp(account?: Account): Promise<RecordStore> {
  const store = await signIn(account);
  await renderOnPhone(<MemberApp store={store} />);
  return store;
}

/** One component, with all that a member's screen has around it. */
export async function renderWithStore(
  component: ReactElement,
  account?: Account,
): Promise<RecordStore> {
  const store = await signIn(account);
  await renderOnPhone(
    <MemberContext value={{ store, sync: createSync(store) }}>
      <QueryClientProvider client={createQueryClient()}>
        <NavigationContainer>{component}</NavigationContainer>
      </QueryClientProvider>
    </MemberContext>,
  );
  return store;
}
