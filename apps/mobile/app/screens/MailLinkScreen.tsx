import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';

export function MailLinkScreen(): ReactElement {
  return <Screen title="MailLink">{null}</Screen>;
}
