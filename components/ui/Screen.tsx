import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/constants/theme';

import { FooterFade } from './FooterFade';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useToastControls } from './ToastProvider';
import { useRefreshControl } from './useRefreshControl';

interface Props extends ScreenHeaderProps {
  /** Stays below the header while the content scrolls. */
  banner?: ReactNode;
  /** Stays at the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Pass `false` when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** A tab screen lies below the tab bar, which handles the top inset. */
  isTab?: boolean;
  /** Limits a short form to `sizes.maxFormWidth`. */
  isNarrow?: boolean;
  /** Height kept clear below the focused field, for a button that scrolls with it. */
  keyboardClearance?: number;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Keeps toasts above the footer, which grows with an error line or a second button. */
function ToastClearance({ footerHeight }: { footerHeight: number }): null {
  const { registerFooter } = useToastControls();
  useFocusEffect(useCallback(() => registerFooter(footerHeight), [footerHeight, registerFooter]));
  return null;
}

export function Screen({
  banner,
  footer,
  onRefresh,
  isScrollable = true,
  isTab = false,
  isNarrow = false,
  keyboardClearance = spacing.xxl,
  contentStyle,
  children,
  ...headerProps
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = Math.max(insets.bottom, spacing.lg);
  const contentPadding = { paddingBottom: footer ? spacing.md : bottomPadding };
  const hasHeader = Object.values(headerProps).some(Boolean);

  return (
    <View style={[styles.screen, { paddingTop: isTab ? 0 : insets.top }]}>
      <View style={[styles.column, isNarrow && styles.narrowColumn]}>
        {hasHeader && <ScreenHeader {...headerProps} />}
        {Boolean(banner) && <View style={styles.banner}>{banner}</View>}
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={(footer ? footerHeight : 0) + keyboardClearance}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, contentPadding, contentStyle]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.content, styles.fixedContent, contentPadding, contentStyle]}>
            {children}
          </View>
        )}
        {Boolean(footer) && (
          <KeyboardStickyView offset={{ opened: bottomPadding - spacing.sm }}>
            <ToastClearance footerHeight={footerHeight} />
            <View
              testID="screen-footer"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={[styles.footer, { paddingBottom: bottomPadding }]}
            >
              {isScrollable && <FooterFade color={colors.background} />}
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
  narrowColumn: { maxWidth: sizes.maxFormWidth },
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  fixedContent: { flex: 1 },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
});
