import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';

/** Whether the system's text is so large that parts which sit side by side should stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
