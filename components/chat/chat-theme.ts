import { darkTheme, type Theme } from '@flyerhq/react-native-chat-ui';

import { colors, spacing, typography } from '@/constants/theme';

export const chatTheme: Theme = {
  ...darkTheme,
  colors: { ...darkTheme.colors, background: colors.background, primary: colors.textSecondary },
  fonts: {
    ...darkTheme.fonts,
    // The margins offset the library's fixed spacing around a separator.
    dateDividerTextStyle: {
      ...typography.caption,
      color: colors.textSecondary,
      marginTop: -spacing.sm,
      marginBottom: -spacing.xl,
    },
  },
};
