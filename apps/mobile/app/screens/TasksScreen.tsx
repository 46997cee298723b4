import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function TasksScreen(): ReactElement {
  return <Screen title="Tasks">{null}</Screen>;
}
