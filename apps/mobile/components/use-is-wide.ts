import { useWindowDimensions } from 'react-native';
import { size } from '@/constants/tokens';

/** Whether the tablet layout applies. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wideFrom;
}
