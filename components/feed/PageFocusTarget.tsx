import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View, type StyleProp, type ViewStyle } from 'react-native';

import { useFeedContext } from '@/hooks/feed/useFeedContext';

interface Props {
  isCurrent: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Takes the screen reader's focus when its page becomes the current one. */
export function PageFocusTarget({ isCurrent, style, children }: Props): ReactElement {
  const { isScreenReaderEnabled } = useFeedContext();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (isCurrent && isScreenReaderEnabled && viewRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
    }
  }, [isCurrent, isScreenReaderEnabled]);

  return (
    <View ref={viewRef} accessible style={style}>
      {children}
    </View>
  );
}
