import type { ReactElement } from 'react';
import { Switch as PaperSwitch } from 'react-native-paper';

import { colors } from '@/constants/theme';

interface Props {
  value: boolean;
  onValueChange: (value: boolean) => void;
  accessibilityLabel: string;
  isDisabled?: boolean;
}

export function Switch({ isDisabled = false, ...switchProps }: Props): ReactElement {
  return <PaperSwitch {...switchProps} disabled={isDisabled} color={colors.success} />;
}
