import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useSession } from '@/data/session';
import { useBackButton } from '@/device/back-button';
import { Doorway } from '@/features/account/Doorway';
import { AskForMailStep, EnterCodeStep } from '@/features/account/MailSteps';
import { PasswordStep } from '@/features/account/PasswordStep';
import type { StepName, StepProps } from '@/features/account/welcome-step';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('account');
  const ending = useSession((session) => session.ending);
  const [{ step, email }, setPlace] = useState<{ step: StepName; email: string }>({
    step: 'signIn',
    email: (ending?.reason === 'expired' && ending.email) || '',
  });
  const props: StepProps = { email, goTo: (next, typed) => setPlace({ step: next, email: typed }) };
  const canStepBack = useIsFocused() && step !== 'signIn';
  useBackButton(canStepBack ? () => props.goTo('signIn', email) : undefined);
  return (
    <Doorway>
      {ending && step === 'signIn' && (
        <Notice icon="info" tone="blue" message={t(`ending.${ending.reason}`)} />
      )}
      {step === 'signIn' && <PasswordStep isNew={false} {...props} />}
      {step === 'register' && <PasswordStep isNew {...props} />}
      {step === 'askForMail' && <AskForMailStep {...props} />}
      {step === 'enterCode' && <EnterCodeStep {...props} />}
    </Doorway>
  );
}
