import {
  memo,
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import {
  Carousel,
  type CarouselRef,
  type CarouselRenderItemInfo,
} from 'react-native-reanimated-carousel';

import { useErrorToast } from '@/components/ui';
import { useFeedContext, useFeedState } from '@/hooks/feed/useFeedContext';

import { DragPastEndContext } from './card/CardScrollView';
import { FeedFooter } from './FeedFooter';
import { PageSlot } from './PageSlot';
import { usePageHeight } from './usePageHeight';
import { PAGE_TIMING, usePagerGesture } from './usePagerGesture';

/** Mounts the current page and two on each side. */
const RENDER_WINDOW_SIZE = 3;
const PAGE_ANIMATION = { type: 'timing', ...PAGE_TIMING } as const;

function renderSlot({ index }: CarouselRenderItemInfo<number>): ReactElement {
  return <PageSlot index={index} />;
}

interface PagerCarouselProps {
  pageHeight: number;
  carouselRef: RefObject<CarouselRef | null>;
  onTurnStart: () => void;
  onTurnEnd: () => void;
}

/**
 * The carousel's items are bare indexes, and each slot looks up its own page. An answer or a
 * reordered queue therefore changes no prop here, and nothing moves under the user's finger.
 */
const PagerCarousel = memo(function PagerCarousel({
  pageHeight,
  carouselRef,
  onTurnStart,
  onTurnEnd,
}: PagerCarouselProps) {
  const { session } = useFeedContext();
  const showError = useErrorToast();
  const slotCount = useFeedState((state) => state.firstIndex + state.pages.length);
  const slots = useMemo(() => Array.from({ length: slotCount }, (_, index) => index), [slotCount]);
  const [initialIndex] = useState(() => session.store.getState().currentIndex);
  const scrollOffset = useSharedValue(-initialIndex * pageHeight);

  const showPage = useCallback(
    (index: number) => {
      const { firstIndex } = session.store.getState();
      if (index < firstIndex) carouselRef.current?.scrollTo({ index: firstIndex });
      else void session.showPage(index).catch(showError).then(onTurnEnd);
    },
    [carouselRef, onTurnEnd, session, showError],
  );

  const startTurn = useCallback(() => {
    onTurnStart();
    Keyboard.dismiss();
  }, [onTurnStart]);

  const configurePanGesture = usePagerGesture({
    scrollOffset,
    pageHeight,
    slotCount,
    onSettle: showPage,
  });

  return (
    <Carousel
      ref={carouselRef}
      orientation="vertical"
      loop={false}
      data={slots}
      defaultIndex={initialIndex}
      itemSize={pageHeight}
      renderWindowSize={RENDER_WINDOW_SIZE}
      animation={PAGE_ANIMATION}
      scrollOffsetValue={scrollOffset}
      renderItem={renderSlot}
      onConfigurePanGesture={configurePanGesture}
      onScrollStart={startTurn}
      onSnapToItem={showPage}
      style={[styles.carousel, { height: pageHeight }]}
    />
  );
});

export function FeedPager(): ReactElement {
  const carouselRef = useRef<CarouselRef>(null);
  const { pageHeight, handleLayout, lockHeight, unlockHeight } = usePageHeight();
  const showNextPage = useCallback(() => carouselRef.current?.next(), []);

  return (
    <View style={styles.pager}>
      <View testID="feed-pager" style={styles.pager} onLayout={handleLayout}>
        <DragPastEndContext value={showNextPage}>
          {pageHeight > 0 && (
            <PagerCarousel
              pageHeight={pageHeight}
              carouselRef={carouselRef}
              onTurnStart={lockHeight}
              onTurnEnd={unlockHeight}
            />
          )}
        </DragPastEndContext>
      </View>
      <FeedFooter onNext={showNextPage} onPrevious={() => carouselRef.current?.prev()} />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  // Out of the layout flow, so that its fixed height never keeps the pager from shrinking.
  carousel: { position: 'absolute', width: '100%' },
});
