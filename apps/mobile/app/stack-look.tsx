import type { StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement, ReactNode } from 'react';
import { isMotionReduced } from '@/components/motion';

/** How the stack's screens come and go. */
export function stackOptions(): StackNavigationOptions {
  return { animation: isMotionReduced() ? 'none' : 'default' };
}

export const screenLayout: ((props: { children: ReactNode }) => ReactElement) | undefined =
  undefined;
