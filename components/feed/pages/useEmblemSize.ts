import { useWindowDimensions } from 'react-native';

import { useIsLargeWindow } from '@/components/ui';

const MAX_PHONE_SIZE = 132;
const LARGE_WINDOW_SIZE = 200;
/** The height that the bars and the text of a page need. */
const RESERVED_HEIGHT = 440;

/** Returns the size of a page's main picture, which shrinks on short phones. */
export function useEmblemSize(): number {
  const { height } = useWindowDimensions();
  const maxSize = useIsLargeWindow() ? LARGE_WINDOW_SIZE : MAX_PHONE_SIZE;
  return Math.min(maxSize, Math.max(56, (height - RESERVED_HEIGHT) / 2));
}
