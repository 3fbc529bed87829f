import type { ReviewResult } from '@riffle/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Tag, Text } from '@/components/ui';
import { colors, radii, spacing } from '@/constants/theme';
import { playHaptic } from '@/hooks/feed/haptics';

import { CardFrame } from '../card/CardFrame';
import { CardPrompt } from '../card/CardPrompt';
import { CardScrollView } from '../card/CardScrollView';
import { PageFocusTarget } from '../PageFocusTarget';
import { GradeButtons } from './GradeButtons';
import type { StudyCardProps } from './study-card-props';

/** Grades are ignored for this long after the flip, so that a double tap cannot grade the card. */
const FLIP_DURATION_MS = 300;
const FLIP_TIMING = { duration: FLIP_DURATION_MS, easing: Easing.inOut(Easing.quad) };
const PERSPECTIVE = 1400;

function FlashcardFront({
  page,
  color,
  isCurrent,
  header,
  onFlip,
}: StudyCardProps & { onFlip: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <CardFrame color={color} header={header}>
      <CardScrollView>
        <Pressable accessible={false} tabIndex={-1} onPress={onFlip} style={styles.center}>
          <PageFocusTarget isCurrent={isCurrent}>
            <CardPrompt text={page.card.prompt} color={color} isCentered />
          </PageFocusTarget>
        </Pressable>
        <Pressable
          role="button"
          accessibilityLabel={t('feed.card.flip')}
          accessibilityHint={t('feed.card.flipHint')}
          onPress={onFlip}
          style={styles.flipButton}
        >
          <Tag label={t('feed.card.flip')} icon="swap" color={colors.textPrimary} />
        </Pressable>
      </CardScrollView>
    </CardFrame>
  );
}

function FlashcardBack({
  page,
  color,
  header,
  feedback,
  onGrade,
}: StudyCardProps & { onGrade: (result: ReviewResult) => void }): ReactElement {
  return (
    <CardFrame color={color} header={header}>
      <CardScrollView>
        <View style={[styles.center, styles.backText]}>
          <Text variant="option" color={colors.textSecondary} align="center" isUserContent>
            {page.card.prompt}
          </Text>
          <View style={[styles.rule, { backgroundColor: color }]} />
          <CardPrompt
            text={page.card.answer}
            color={color}
            isCentered
            isCompact={page.answer !== null}
          />
        </View>
        {feedback}
      </CardScrollView>
      {/* Outside the scroll view, so that a long answer cannot hide some of the grades. */}
      {!feedback && <GradeButtons reviewState={page.reviewState} onGrade={onGrade} />}
    </CardFrame>
  );
}

export function Flashcard(props: StudyCardProps): ReactElement {
  const { page, onRespond } = props;
  const { t } = useTranslation();
  const [face, setFace] = useState<'front' | 'turning' | 'back'>(page.answer ? 'back' : 'front');
  const degrees = useSharedValue(page.answer ? 180 : 0);

  const frontStyle = useAnimatedStyle(() => ({
    opacity: degrees.get() < 90 ? 1 : 0,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${degrees.get()}deg` }],
  }));
  const backStyle = useAnimatedStyle(() => ({
    opacity: degrees.get() < 90 ? 0 : 1,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${degrees.get() - 180}deg` }],
  }));

  useEffect(() => {
    if (face !== 'turning') return undefined;
    const timeout = setTimeout(() => setFace('back'), FLIP_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [face]);

  function flipCard(): void {
    if (face !== 'front') return;
    setFace('turning');
    degrees.set(withTiming(180, FLIP_TIMING));
    playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(
      t('feed.card.flipAnnouncement', { answer: page.card.answer }),
    );
  }

  function gradeCard(result: ReviewResult): void {
    if (face === 'back') onRespond({ kind: 'grade', result });
  }

  return (
    <>
      {face !== 'back' && (
        <Animated.View aria-hidden={face !== 'front'} style={[StyleSheet.absoluteFill, frontStyle]}>
          <FlashcardFront {...props} onFlip={flipCard} />
        </Animated.View>
      )}
      {face !== 'front' && (
        <Animated.View style={[StyleSheet.absoluteFill, backStyle]}>
          <FlashcardBack {...props} onGrade={gradeCard} />
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  center: { flexGrow: 1, justifyContent: 'center' },
  backText: { gap: spacing.lg },
  rule: { alignSelf: 'center', width: 32, height: 2, borderRadius: radii.pill },
  flipButton: { alignItems: 'center', paddingVertical: spacing.sm },
});
