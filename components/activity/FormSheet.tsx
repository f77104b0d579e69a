import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/useAsyncAction';

interface FormSheetProps {
  title: string;
  hasChanges: boolean;
  /** A rejection is shown above the Save button. */
  onSave: () => Promise<void>;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with Save, which asks before it discards changes. It is open while it is mounted. */
export function FormSheet({ title, hasChanges, onSave, onClose, children }: FormSheetProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const saving = useAsyncAction(onSave);

  const footer = isConfirmingDiscard ? (
    <>
      <AppText variant="bodyStrong" role="alert" isCentered>
        Discard your changes?
      </AppText>
      <View style={styles.row}>
        <Button label="Discard" variant="destructive" onPress={onClose} style={styles.button} />
        <Button
          label="Keep editing"
          variant="secondary"
          onPress={() => setIsConfirmingDiscard(false)}
          style={styles.button}
        />
      </View>
    </>
  ) : (
    <>
      <ErrorText message={saving.errorMessage} />
      <Button label="Save" isBusy={saving.isRunning} onPress={saving.run} />
    </>
  );

  return (
    <Sheet isVisible title={title} footer={footer} onClose={hasChanges ? () => setIsConfirmingDiscard(true) : onClose}>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
