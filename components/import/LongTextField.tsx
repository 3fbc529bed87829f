import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/ui';

const HEIGHT_PER_WINDOW_HEIGHT = 0.4;

/** Scrolls inside a fixed height, so that its error stays in view below a long text. */
export function LongTextField(props: TextFieldProps): ReactElement {
  const height = useWindowDimensions().height * HEIGHT_PER_WINDOW_HEIGHT;
  return <TextField multiline {...props} style={{ height }} />;
}
