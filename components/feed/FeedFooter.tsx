import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon, PressableScale, Tag, Text, TextButton, useErrorToast } from '@/components/ui';
import { colors, MAX_COMPACT_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { selectPage, useFeedContext, useFeedState } from '@/hooks/feed/useFeedContext';
import { useSettingsStore } from '@/hooks/settings/useSettingsStore';
import type { FeedState } from '@/services/feed/feed-page';

import { UnsentIndicator } from './UnsentIndicator';

const HINT_BOUNCE_DISTANCE = 4;
const HINT_BOUNCE_COUNT = 12;

function selectStage(state: FeedState): 'question' | 'answered' | 'interlude' | 'end' {
  const page = selectPage(state, state.currentIndex);
  if (!selectPage(state, state.currentIndex + 1)) return 'end';
  if (page?.kind !== 'card') return 'interlude';
  return page.answer ? 'answered' : 'question';
}

/** Shown after the first answer ever, until the user leaves that page. */
function SwipeHint(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useSettingsStore((settings) => settings.updateSettings);
  const offset = useSharedValue(0);
  const bounceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(
      withRepeat(withTiming(-HINT_BOUNCE_DISTANCE, { duration: 450 }), HINT_BOUNCE_COUNT, true),
    );
    return () => updateSettings({ hasSeenSwipeHint: true });
  }, [offset, updateSettings]);

  return (
    <Animated.View style={[styles.label, bounceStyle]}>
      <Tag label={t('feed.footer.swipeHint')} icon="swipeUp" color={colors.primary} isSolid />
    </Animated.View>
  );
}

interface Props {
  onNext: () => void;
  onPrevious: () => void;
}

function NextButton({ onNext, onPrevious }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { scope } = useFeedContext();
  const stage = useFeedState(selectStage);
  const count = useFeedState((state) => state.remainingCount);
  const isStudyingAhead = useFeedState((state) => state.isStudyingAhead);
  const hasSeenSwipeHint = useSettingsStore((settings) => settings.hasSeenSwipeHint);
  if (stage === 'end') return null;

  const isPractice = isStudyingAhead || scope.mode === 'weak';
  const label = {
    question: t(isPractice ? 'feed.footer.left' : 'feed.footer.leftToday', { count }),
    answered: t('feed.footer.swipe'),
    interlude: t('feed.footer.keepGoing'),
  }[stage];

  return (
    <PressableScale
      testID="feed-next"
      accessibilityLabel={`${t('feed.footer.next')}. ${label}`}
      accessibilityActions={[{ name: 'previous', label: t('feed.footer.previous') }]}
      onAccessibilityAction={onPrevious}
      onPress={onNext}
      style={styles.next}
    >
      {stage === 'answered' && !hasSeenSwipeHint ? (
        <SwipeHint />
      ) : (
        <>
          <Icon name="swipeUp" size={18} color={colors.textSecondary} />
          <Text
            variant="caption"
            color={colors.textSecondary}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </Text>
        </>
      )}
    </PressableScale>
  );
}

function StopStudyAheadButton(): ReactElement | null {
  const { t } = useTranslation();
  const { session } = useFeedContext();
  const isStudyingAhead = useFeedState((state) => state.isStudyingAhead);
  const showError = useErrorToast();
  if (!isStudyingAhead) return null;
  return (
    <TextButton
      label={t('feed.footer.stop')}
      accessibilityLabel={t('feed.footer.stopStudyAhead')}
      variant="captionStrong"
      onPress={() => session.stopStudyAhead().catch(showError)}
    />
  );
}

export function FeedFooter(props: Props): ReactElement {
  // A card whose text scrolls takes the drags on it, so the footer turns the page as well.
  const swipeUp = Gesture.Fling().direction(Directions.UP).runOnJS(true).onStart(props.onNext);
  return (
    <GestureDetector gesture={swipeUp}>
      <View collapsable={false} style={styles.footer}>
        <View style={styles.side}>
          <StopStudyAheadButton />
        </View>
        <NextButton {...props} />
        <View style={[styles.side, styles.trailingSide]}>
          <UnsentIndicator />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  side: { flexGrow: 1, flexDirection: 'row' },
  trailingSide: { justifyContent: 'flex-end' },
  next: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
