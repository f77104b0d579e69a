import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import type { FileExport } from '@/hooks/sharing/useFileExport';

interface ExportButtonsProps {
  fileExport: FileExport;
  isDisabled?: boolean;
}

export function ExportButtons({ fileExport, isDisabled }: ExportButtonsProps): ReactElement {
  const { saveToPhotos, share, runningAction } = fileExport;
  return (
    <View style={styles.row}>
      <Button
        label="Save to Photos"
        icon="download"
        isBusy={runningAction === 'save'}
        isDisabled={isDisabled}
        onPress={saveToPhotos}
        style={styles.save}
      />
      <Button
        label="Share"
        icon="share-outline"
        variant="secondary"
        isBusy={runningAction === 'share'}
        isDisabled={isDisabled}
        onPress={share}
        style={styles.share}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  save: { flexGrow: 4, flexShrink: 1 },
  share: { flexGrow: 1, minWidth: 104 },
});
