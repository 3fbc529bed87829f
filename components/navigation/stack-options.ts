import { colors } from '@/constants/theme';

/** Screens draw their own headers. */
export const STACK_SCREEN_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.background },
} as const;
