import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/constants/theme';

const TRACING_PATHS = [
  'M-10 330 C70 392 150 372 200 338 C240 372 330 384 410 300',
  'M-10 150 C30 60 120 30 150 62 C170 86 132 104 122 76 C108 30 300 -10 410 110',
  'M-10 290 C40 330 78 318 74 286 C70 256 30 268 44 306 C70 380 300 420 410 352',
  'M410 190 C370 150 322 168 334 200 C344 226 382 208 372 172 C360 120 300 70 236 52',
];

/** A decorative background of blade tracings under a spotlight. */
export function IceTracings(): ReactElement {
  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id="spotlight">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.2} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id="tracing">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.4} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0.06} />
          </LinearGradient>
        </Defs>
        <Rect width={400} height={400} fill="url(#spotlight)" />
        {TRACING_PATHS.map((path) => (
          <Path key={path} d={path} fill="none" stroke="url(#tracing)" strokeWidth={1} />
        ))}
      </Svg>
    </View>
  );
}
