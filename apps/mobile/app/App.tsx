import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/EmptyState';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { GestureRoot } from '@/components/GestureRoot';
import { Overlays } from '@/components/Overlays';
import { colors } from '@/constants/tokens';
import { useSession } from '@/data/session';
import { hideSplash } from '@/device/splash';
import { MemberApp } from './MemberApp';
import { Shell } from './Shell';
import { openSession, startUp } from './start-up';

const started = startUp();

function Root(): ReactElement | null {
  const { t } = useTranslation(['sync', 'common']);
  const [attempt, setAttempt] = useState(started);
  const [outcome, setOutcome] = useState<'opened' | 'failed'>();
  const store = useSession((session) => session.store);
  useEffect(() => {
    void attempt
      .then(
        () => setOutcome('opened'),
        (error: unknown) => {
          console.warn('The stored data did not open', error);
          setOutcome('failed');
        },
      )
      .then(hideSplash);
  }, [attempt]);
  if (!outcome) return null;
  if (outcome === 'failed')
    return (
      <EmptyState
        icon="hard-drive"
        title={t('notOpened')}
        message={t('notOpenedMessage')}
        action={{ label: t('common:tryAgain'), onPress: () => setAttempt(openSession()) }}
      />
    );
  return store ? <MemberApp key={store.userId} store={store} /> : <Shell stage="signedOut" />;
}

export function App(): ReactElement {
  return (
    <GestureRoot style={styles.app}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <SafeAreaView edges={['left', 'right']} style={styles.app}>
          <ErrorBoundary>
            <Root />
          </ErrorBoundary>
        </SafeAreaView>
        <Overlays />
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: colors.page } });
