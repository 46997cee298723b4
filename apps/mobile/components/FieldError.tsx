import type { ReactElement } from 'react';
import { colors } from '@/constants/tokens';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  return message ? (
    <Text role="alert" variant="caption" color={colors.accentText}>
      {message}
    </Text>
  ) : null;
}
