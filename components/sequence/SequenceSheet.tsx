import { Image } from 'expo-image';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { colors } from '@/constants/theme';
import type { NormalizedBox } from '@/domain/tracking/geometry';
import type { FrameImage } from '@/lib/playback/frameExtractor';
import { computeSheetLayout } from '@/lib/playback/sequenceLayout';
import { formatSeconds } from '@/lib/playback/timeText';

export interface SequenceCell {
  /** Undefined while the frame is being extracted. */
  image: FrameImage | undefined;
  crop: NormalizedBox;
  /** Time since the first cell. */
  elapsedMs: number;
}

export interface SequenceContent {
  cells: readonly SequenceCell[];
  cellAspectRatio: number;
  title: string;
  subtitle: string;
}

interface SequenceSheetProps extends SequenceContent {
  /** Every size is a fraction of it, so the preview and the saved picture look the same. */
  width: number;
  onCellDisplayed?: (cellIndex: number) => void;
  ref?: Ref<View>;
}

export function SequenceSheet({
  cells,
  cellAspectRatio,
  title,
  subtitle,
  width,
  onCellDisplayed,
  ref,
}: SequenceSheetProps): ReactElement {
  const { height, gap, footerHeight, cellBoxes } = computeSheetLayout(cells.length, cellAspectRatio, width);
  const textProps = { allowFontScaling: false, numberOfLines: 1, variant: 'secondaryStrong' } as const;
  const titleStyle = { fontSize: 0.036 * width, lineHeight: 0.05 * width };
  const detailStyle = { fontSize: 0.025 * width, lineHeight: 0.035 * width };

  return (
    <View ref={ref} collapsable={false} style={[styles.sheet, { width, height }]}>
      {cells.map(({ image, crop, elapsedMs }, index) => {
        const { x = 0, y = 0, width: cellWidth = 0, height: cellHeight = 0 } = cellBoxes[index] ?? {};
        const imageWidth = cellWidth / crop.width;
        const imageHeight = cellHeight / crop.height;
        return (
          <View key={index} style={[styles.cell, { left: x, top: y, width: cellWidth, height: cellHeight }]}>
            {image !== undefined && (
              <Image
                source={image}
                contentFit="fill"
                cachePolicy="none"
                loading="eager"
                onDisplay={() => onCellDisplayed?.(index)}
                style={{
                  left: -crop.x * imageWidth,
                  top: -crop.y * imageHeight,
                  width: imageWidth,
                  height: imageHeight,
                }}
              />
            )}
            <View style={[styles.time, { paddingHorizontal: 1.5 * gap, paddingVertical: gap / 2 }]}>
              <AppText {...textProps} style={detailStyle}>
                {formatSeconds(elapsedMs)}
              </AppText>
            </View>
          </View>
        );
      })}
      <View style={[styles.footer, { height: footerHeight, gap: 2 * gap, paddingHorizontal: 3 * gap }]}>
        <View style={styles.titles}>
          <AppText {...textProps} style={titleStyle}>
            {title}
          </AppText>
          <AppText {...textProps} color={colors.textSecondary} style={detailStyle}>
            {subtitle}
          </AppText>
        </View>
        <BrandMark size={0.07 * width} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { justifyContent: 'flex-end', backgroundColor: colors.sheet },
  cell: { position: 'absolute', overflow: 'hidden', backgroundColor: colors.surfaceRaised },
  time: { position: 'absolute', left: 0, top: 0, backgroundColor: colors.overlayPanel },
  footer: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
});
