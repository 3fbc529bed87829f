import type { ComponentProps, ReactElement } from 'react';

import { Icon, type IconName, Row, Spinner } from '@/components/ui';
import { colors } from '@/constants/theme';

interface IconRowProps extends ComponentProps<typeof Row> {
  icon: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function IconRow({ icon, isBusy, ...rowProps }: IconRowProps): ReactElement {
  const busyProps = isBusy && { onPress: undefined, value: <Spinner size={20} /> };
  return (
    <Row
      titleVariant="body"
      leading={<Icon name={icon} color={rowProps.titleColor ?? colors.textSecondary} />}
      {...rowProps}
      {...busyProps}
    />
  );
}
