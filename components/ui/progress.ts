import type { ViewProps } from 'react-native';

export function clampProgress(progress: number): number {
  return Number.isNaN(progress) ? 0 : Math.min(1, Math.max(0, progress));
}

/** An indicator without `accessibilityLabel` is decorative: nearby text states its value. */
export function getProgressAccessibilityProps(
  progress: number,
  accessibilityLabel: string | undefined,
): ViewProps {
  if (accessibilityLabel === undefined) return {};
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': accessibilityLabel,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(clampProgress(progress) * 100),
  };
}
