import type { ComponentProps, ReactElement } from 'react';

import { Text } from './Text';

/** An e-mail address or a handle. It has no spaces to wrap at, so it is truncated in the middle. */
export function Identifier(textProps: ComponentProps<typeof Text>): ReactElement {
  return <Text {...textProps} numberOfLines={1} ellipsizeMode="middle" />;
}
