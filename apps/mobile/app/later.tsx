import { useEffect, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { EmptyState, Loading } from '@/components/EmptyState';
import type * as LaterScreens from './later-screens';

type Screens = typeof LaterScreens;

const useLater = create<{ screens?: Screens; failed?: boolean }>(() => ({}));

export function fetchLaterScreens(): void {
  import('./later-screens').then(
    (screens) => useLater.setState({ screens }),
    () => useLater.setState({ failed: true }),
  );
}

function Waiting(): ReactElement {
  const { t } = useTranslation();
  const failed = useLater((state) => state.failed);
  useEffect(fetchLaterScreens, []);
  if (!failed) return <Loading />;
  return (
    <EmptyState
      icon="cloud-off"
      title={t('offline')}
      action={{ label: t('tryAgain'), onPress: fetchLaterScreens }}
    />
  );
}

/** Not `React.lazy`, which never tries again after a failure and waits a turn even for what is loaded. */
export function later(name: keyof Screens): ComponentType {
  return function LaterScreen(props) {
    const Screen = useLater(({ screens }) => screens?.[name]) as ComponentType | undefined;
    return Screen ? <Screen {...props} /> : <Waiting />;
  };
}
