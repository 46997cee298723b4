import { login } from '@habit/contract/client';
import { credentials } from '@habit/core';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { FormField, useSchemaForm } from '@/components/form';
import { Screen } from '@/components/Screen';
import { beginSession } from '@/data/session';
import { tokenStorage } from '@/device/tokens';

export function WelcomeScreen(): ReactElement {
  const form = useSchemaForm(credentials, { email: '', password: '' });
  const signIn = form.handleSubmit(async (values) => {
    const answer = await login(values, { anonymous: true });
    await tokenStorage.write(answer);
    await beginSession(answer.user);
  });
  return (
    <Screen title="" wash leading="none">
      <FormField control={form.control} name="email" label="E-mail" />
      <FormField control={form.control} name="password" label="Password" secureTextEntry />
      <Button label="Sign in" onPress={signIn} />
    </Screen>
  );
}
