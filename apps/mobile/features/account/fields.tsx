import { PASSWORD_LENGTH } from '@habit/core';
import { useState, type ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/form';
import { IconButton } from '@/components/IconButton';
import type { TextFieldProps } from '@/components/TextField';
import { colors } from '@/constants/tokens';

interface FieldProps<Input extends FieldValues, Output> extends Partial<TextFieldProps> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function EmailField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output>,
): ReactElement {
  const { t } = useTranslation('account');
  return (
    <FormField
      label={t('email')}
      placeholder={t('emailExample')}
      keyboardType="email-address"
      autoComplete="email"
      {...VERBATIM}
      {...props}
    />
  );
}

/** `isNew` has the password manager suggest one instead of filling one in. */
export function PasswordField<Input extends FieldValues, Output>({
  isNew,
  ...props
}: FieldProps<Input, Output> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation('account');
  const [shown, setShown] = useState(false);
  const toggle = (
    <IconButton
      bare
      icon={shown ? 'eye-off' : 'eye'}
      label={t(shown ? 'hidePassword' : 'showPassword')}
      color={colors.textSoft}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <FormField
      label={t('password')}
      hint={isNew ? t('passwordHint', { min: PASSWORD_LENGTH.min }) : undefined}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      passwordRules={`minlength: ${PASSWORD_LENGTH.min};`}
      trailing={toggle}
      {...VERBATIM}
      {...props}
    />
  );
}
