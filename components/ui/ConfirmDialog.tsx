import type { ReactElement } from 'react';

import { colors } from '@/constants/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Sheet } from './Sheet';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  confirmVariant?: 'destructive' | 'primary';
  /** The action is running and cannot be cancelled any more, so the dialog stays open. */
  isBusy?: boolean;
  errorMessage?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  confirmVariant = 'destructive',
  isBusy,
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={isBusy ? () => undefined : onCancel}
      footer={
        <>
          <Button label={confirmLabel} variant={confirmVariant} isBusy={isBusy} onPress={onConfirm} />
          <Button label={cancelLabel} variant="secondary" isDisabled={isBusy} onPress={onCancel} />
        </>
      }
    >
      <AppText color={colors.textSecondary}>{message}</AppText>
      <ErrorText message={errorMessage} />
    </Sheet>
  );
}
