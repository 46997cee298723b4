import { useCallback, useEffect, type ReactElement } from 'react';
import { forgetMailToken, useMailToken } from '@/device/mail-link';
import { Doorway } from '@/features/account/Doorway';
import { OpenedLink } from '@/features/account/OpenedLink';
import type { ScreenProps } from '../routes';

export function MailLinkScreen({ navigation }: ScreenProps<'MailLink'>): ReactElement | null {
  const token = useMailToken();
  const leave = useCallback(() => {
    forgetMailToken();
    // The first route is Welcome, Onboarding or the tabs, whichever applies.
    navigation.reset({ routes: [{ name: navigation.getState().routeNames[0]! }] });
  }, [navigation]);
  useEffect(() => {
    if (!token) leave();
  }, [token, leave]);
  if (!token) return null;
  return (
    <Doorway>
      <OpenedLink key={token} token={token} onLeave={leave} />
    </Doorway>
  );
}
