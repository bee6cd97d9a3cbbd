import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 88 88">
        <Rect width={88} height={88} rx={22} fill={colors.ink} />
        <Path
          d="M17 68H35V51H53V35H71"
          fill="none"
          stroke={colors.gold}
          strokeWidth={8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={64} cy={19} r={5.5} fill={colors.onInk} />
      </Svg>
    </View>
  );
}
