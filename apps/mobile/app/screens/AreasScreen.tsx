import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function AreasScreen(): ReactElement {
  return <Screen title="Areas">{null}</Screen>;
}
