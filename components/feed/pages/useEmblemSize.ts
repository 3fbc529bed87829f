import { useWindowDimensions } from 'react-native';

const MAX_EMBLEM_SIZE = 132;
/** The height that the bars and the text of a page need. */
const RESERVED_HEIGHT = 440;

/** Returns the size of a page's main picture, which shrinks on short phones. */
export function useEmblemSize(): number {
  const { height } = useWindowDimensions();
  return Math.min(MAX_EMBLEM_SIZE, Math.max(56, (height - RESERVED_HEIGHT) / 2));
}
