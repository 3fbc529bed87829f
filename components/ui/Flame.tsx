import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/constants/theme';

const OUTER_FLAME_PATH =
  'M11 1.5c.7-.4 1.4.1 1.4.9v1.9c0 1.4 1 2.4 2.3 2.4.7 0 1.3-.3 1.8-.8.4-.4 1-.4 1.4.1C19.7 8 21 10.6 21 13.5c0 3.5-1.9 6.5-4.8 8 .8-1 1.2-2.1 1.2-3.4 0-1.5-.6-2.8-1.6-3.8L12 10.5l-3.8 3.8c-1 1-1.6 2.3-1.6 3.8 0 1.3.4 2.4 1.2 3.4C4.9 20 3 17 3 13.5 3 7.9 7.3 3.7 11 1.5z';
const INNER_FLAME_PATH = 'M12 13.3l2.4 2.4c.6.6 1 1.5 1 2.4a3.4 3.4 0 0 1-6.8 0c0-.9.4-1.8 1-2.4z';

interface Props {
  size?: number;
  color?: string;
}

export function Flame({ size = 24, color = colors.accent }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={OUTER_FLAME_PATH} fill={color} />
        <Path d={INNER_FLAME_PATH} fill={color} />
      </Svg>
    </View>
  );
}
