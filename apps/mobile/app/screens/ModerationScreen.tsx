import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function ModerationScreen(): ReactElement {
  return <Screen title="Moderation">{null}</Screen>;
}
