import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';

interface DiscardPromptProps {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export function DiscardPrompt({ onDiscard, onKeepEditing }: DiscardPromptProps): ReactElement {
  return (
    <>
      <AppText variant="bodyStrong" role="alert" isCentered>
        Discard your changes?
      </AppText>
      <View style={styles.row}>
        <Button label="Discard" variant="destructive" onPress={onDiscard} style={styles.button} />
        <Button label="Keep editing" variant="secondary" onPress={onKeepEditing} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
