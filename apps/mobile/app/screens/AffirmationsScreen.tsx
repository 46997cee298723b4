import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function AffirmationsScreen(): ReactElement {
  return <Screen title="Affirmations">{null}</Screen>;
}
