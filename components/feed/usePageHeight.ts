import { useCallback, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface PageHeight {
  /** 0 until the first layout. */
  pageHeight: number;
  handleLayout: (event: LayoutChangeEvent) => void;
  lockHeight: () => void;
  unlockHeight: () => void;
}

/**
 * The pager's measured height, which must be locked during a page turn: a new item size cancels the
 * carousel's animation and leaves it between two pages.
 */
export function usePageHeight(): PageHeight {
  const [pageHeight, setPageHeight] = useState(0);
  const measuredHeight = useRef(0);
  const isLocked = useRef(false);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen can report a height of 0.
    if (layout.height > 0) measuredHeight.current = Math.round(layout.height);
    if (!isLocked.current) setPageHeight(measuredHeight.current);
  }

  const lockHeight = useCallback(() => {
    isLocked.current = true;
  }, []);

  const unlockHeight = useCallback(() => {
    isLocked.current = false;
    setPageHeight(measuredHeight.current);
  }, []);

  return { pageHeight, handleLayout, lockHeight, unlockHeight };
}
