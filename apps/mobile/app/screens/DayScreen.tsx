import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function DayScreen(): ReactElement {
  return <Screen title="Day">{null}</Screen>;
}
