import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { spacing } from '@/constants/theme';

interface Props {
  /** Keeps the end of the content in view while the keyboard shrinks the card. */
  shouldShowEnd?: boolean;
  children: ReactNode;
}

/** Absorbs rounding between the two measured heights. */
const OVERFLOW_TOLERANCE = 2;

/**
 * The body of a card. It takes vertical drags only while its content overflows; otherwise they
 * reach the pager.
 */
export function CardScrollView({ shouldShowEnd = false, children }: Props): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const heights = useRef({ viewport: 0, content: 0 });
  const [isOverflowing, setIsOverflowing] = useState(false);

  function updateHeights(changes: Partial<typeof heights.current>): void {
    heights.current = { ...heights.current, ...changes };
    const { viewport, content } = heights.current;
    setIsOverflowing(viewport > 0 && content > viewport + OVERFLOW_TOLERANCE);
    if (shouldShowEnd) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="card-scroll-view"
      enabled={isOverflowing}
      scrollEnabled={isOverflowing}
      persistentScrollbar
      indicatorStyle="white"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      onLayout={(event: LayoutChangeEvent) =>
        updateHeights({ viewport: event.nativeEvent.layout.height })
      }
      onContentSizeChange={(_width, content) => updateHeights({ content })}
    >
      <View style={styles.content}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
});
