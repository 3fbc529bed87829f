import { useWindowDimensions } from 'react-native';

import { sizes } from '@/constants/theme';

/** True on a full-screen tablet, where text and pictures at phone sizes leave a card mostly empty. */
export function useIsLargeWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= sizes.maxContentWidth;
}
