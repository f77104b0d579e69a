import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DiscardPrompt } from '@/components/ui/DiscardPrompt';
import { spacing } from '@/constants/theme';

interface PickerPageActionsProps {
  submitLabel: string;
  isSubmitDisabled?: boolean;
  /** Asks before `onBack`, which would discard typed text. */
  hasChanges?: boolean;
  onSubmit: () => void;
  onBack: () => void;
}

/** The bottom row of a page that the element picker opens over its list. */
export function PickerPageActions({
  submitLabel,
  isSubmitDisabled,
  hasChanges = false,
  onSubmit,
  onBack,
}: PickerPageActionsProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (isConfirmingDiscard) {
    return <DiscardPrompt onDiscard={onBack} onKeepEditing={() => setIsConfirmingDiscard(false)} />;
  }
  return (
    <View style={styles.row}>
      <Button
        label="Back"
        variant="secondary"
        onPress={hasChanges ? () => setIsConfirmingDiscard(true) : onBack}
        style={styles.back}
      />
      <Button label={submitLabel} isDisabled={isSubmitDisabled} onPress={onSubmit} style={styles.submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  back: { flexGrow: 1 },
  submit: { flexGrow: 4, flexShrink: 1 },
});
