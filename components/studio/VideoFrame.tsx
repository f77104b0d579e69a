import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';
import type { StudioFormat } from '@/domain/records/studio';
import { getOutputAspectRatio } from '@/domain/studio/videoLayout';
import { fitSize } from '@/lib/playback/viewport';

interface VideoFrameProps {
  format: StudioFormat;
  /** The largest share of the window's height that the frame takes. */
  heightFraction: number;
  children: ReactNode;
}

/** A centered frame in the shape of the exported video. */
export function VideoFrame({ format, heightFraction, children }: VideoFrameProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const size = fitSize(getOutputAspectRatio(format), {
    width: width - 2 * spacing.lg,
    height: height * heightFraction,
  });
  return <View style={[styles.frame, size]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
});
