import { createContext, use, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { FooterFade, Icon, PressableScale } from '@/components/ui';
import { colors, sizes, spacing } from '@/constants/theme';

/** Called for an upward drag that starts when the text is already scrolled to its end. */
export const DragPastEndContext = createContext<(() => void) | null>(null);

interface Props {
  /** Keeps the end of the content in view while the keyboard shrinks the card. */
  shouldShowEnd?: boolean;
  children: ReactNode;
}

/** Content that overflows by no more than this hides only its bottom padding. */
const OVERFLOW_TOLERANCE = spacing.md;
const OVERFLOW_BAR_HEIGHT = 24;

function isScrolledToEnd({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): boolean {
  return contentSize.height - layoutMeasurement.height - contentOffset.y <= OVERFLOW_TOLERANCE;
}

/**
 * The body of a card. It takes vertical drags only while its content overflows; otherwise they
 * reach the pager.
 */
export function CardScrollView({ shouldShowEnd = false, children }: Props): ReactElement {
  const { t } = useTranslation();
  const onDragPastEnd = use(DragPastEndContext);
  const scrollViewRef = useRef<ScrollView>(null);
  const geometry = useRef({ viewportHeight: 0, contentHeight: 0, offset: 0 });
  const dragStart = useRef({ offset: 0, isAtEnd: false });
  const [isOverflowing, setIsOverflowing] = useState(false);
  const [hasMoreBelow, setHasMoreBelow] = useState(false);

  function updateGeometry(changes: Partial<typeof geometry.current>): void {
    geometry.current = { ...geometry.current, ...changes };
    const { viewportHeight, contentHeight, offset } = geometry.current;
    const overflowHeight = viewportHeight > 0 ? contentHeight - viewportHeight : 0;
    setIsOverflowing(overflowHeight > OVERFLOW_TOLERANCE);
    setHasMoreBelow(overflowHeight - offset > OVERFLOW_TOLERANCE);
  }

  function handleResize(changes: Partial<typeof geometry.current>): void {
    updateGeometry(changes);
    if (shouldShowEnd) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  function scrollOneScreen(): void {
    const { offset, viewportHeight } = geometry.current;
    scrollViewRef.current?.scrollTo({ y: offset + viewportHeight * 0.8 });
  }

  return (
    <View style={styles.body}>
      <ScrollView
        ref={scrollViewRef}
        testID="card-scroll-view"
        enabled={isOverflowing}
        scrollEnabled={isOverflowing}
        scrollEventThrottle={16}
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent }) => handleResize({ viewportHeight: nativeEvent.layout.height })}
        onContentSizeChange={(_width, contentHeight) => handleResize({ contentHeight })}
        onScroll={({ nativeEvent }) => updateGeometry({ offset: nativeEvent.contentOffset.y })}
        onScrollBeginDrag={({ nativeEvent }) => {
          dragStart.current = {
            offset: nativeEvent.contentOffset.y,
            isAtEnd: isScrolledToEnd(nativeEvent),
          };
        }}
        onScrollEndDrag={({ nativeEvent }) => {
          const { offset, isAtEnd } = dragStart.current;
          if (isAtEnd && nativeEvent.contentOffset.y >= offset) onDragPastEnd?.();
        }}
      >
        {children}
      </ScrollView>
      {hasMoreBelow && (
        <View aria-hidden style={styles.overflowBar}>
          <FooterFade color={colors.surface} height={spacing.xl} />
          <PressableScale
            accessibilityLabel={t('feed.card.scrollDown')}
            hitSlop={{ top: sizes.touchTarget - OVERFLOW_BAR_HEIGHT }}
            onPress={scrollOneScreen}
            style={styles.scrollButton}
          >
            <Icon name="chevronDown" size={OVERFLOW_BAR_HEIGHT} />
          </PressableScale>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
  overflowBar: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    backgroundColor: colors.surface,
  },
  scrollButton: { paddingHorizontal: spacing.xl },
});
