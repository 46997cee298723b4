import type { ReactElement, ReactNode } from 'react';
import { Animated } from 'react-native';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { useShake } from '@/components/motion';
import { Stack } from '@/components/Stack';
import type { Submission } from '@/components/use-submit';

interface AccountFormProps {
  submission: Submission;
  action: string;
  children: ReactNode;
}

/** Fields above their button. On the web it is a real form, which password managers look for. */
export function AccountForm({ submission, action, children }: AccountFormProps): ReactElement {
  const { submit, busy, failure, failures } = submission;
  const translateX = useShake(failures);
  return (
    <Stack role="form" gap="lg">
      {children}
      <FieldError message={failure} />
      <Animated.View style={{ transform: [{ translateX }] }}>
        <Button label={action} busy={busy} onPress={submit} />
      </Animated.View>
    </Stack>
  );
}
