import { useRef, type ReactElement, type Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { SequenceSheet, type SequenceContent } from './SequenceSheet';

const PICTURE_WIDTH_PX = 2160;

interface SequenceExportSheetProps extends SequenceContent {
  /** Called once every frame is on the sheet. Remount the component when its frames change. */
  onDisplayed: () => void;
  ref: Ref<View>;
}

/** The full-size sheet that is captured. A view is captured at its own size, so it lies behind the opaque screen. */
export function SequenceExportSheet({ onDisplayed, ...sheetProps }: SequenceExportSheetProps): ReactElement {
  const displayedIndexes = useRef(new Set<number>());

  function recordDisplayedCell(cellIndex: number): void {
    displayedIndexes.current.add(cellIndex);
    if (displayedIndexes.current.size === sheetProps.cells.length) onDisplayed();
  }

  return (
    <View aria-hidden pointerEvents="none" style={styles.hiddenLayer}>
      <SequenceSheet
        {...sheetProps}
        width={PICTURE_WIDTH_PX / PixelRatio.get()}
        onCellDisplayed={recordDisplayedCell}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hiddenLayer: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
