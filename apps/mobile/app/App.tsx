import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { GestureRoot } from '@/components/GestureRoot';
import { Overlays } from '@/components/Overlays';
import { colors } from '@/constants/tokens';
import { useSession } from '@/data/session';
import { MemberApp } from './MemberApp';
import { Shell } from './Shell';
import { startUp } from './start-up';

const started = startUp();

function Root(): ReactElement | null {
  const [outcome, setOutcome] = useState<{ failure?: unknown }>();
  const store = useSession((session) => session.store);
  useEffect(() => {
    started.then(
      () => setOutcome({}),
      (failure: unknown) => setOutcome({ failure }),
    );
  }, []);
  if (!outcome) return null;
  if (outcome.failure) throw outcome.failure;
  return store ? <MemberApp key={store.userId} store={store} /> : <Shell stage="signedOut" />;
}

export function App(): ReactElement {
  return (
    <GestureRoot style={styles.app}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <ErrorBoundary>
          <Root />
        </ErrorBoundary>
        <Overlays />
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: colors.page } });
