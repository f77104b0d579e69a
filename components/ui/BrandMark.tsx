import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BRAND_COLORS, BRAND_MARK } from '@/domain/brand';

export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${BRAND_MARK.size} ${BRAND_MARK.size}`}>
        <Path
          d={BRAND_MARK.tracingPath}
          fill="none"
          stroke={BRAND_COLORS.foreground}
          strokeWidth={BRAND_MARK.tracingWidth}
          strokeLinecap="round"
        />
        <Path d={BRAND_MARK.playPath} fill={BRAND_COLORS.red} />
      </Svg>
    </View>
  );
}
