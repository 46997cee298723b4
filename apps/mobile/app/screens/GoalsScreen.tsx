import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function GoalsScreen(): ReactElement {
  return <Screen title="Goals">{null}</Screen>;
}
