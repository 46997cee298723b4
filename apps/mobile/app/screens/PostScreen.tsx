import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function PostScreen(): ReactElement {
  return <Screen title="Post">{null}</Screen>;
}
