import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Sheet } from '@/components/ui/Sheet';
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
  const saving = useAsyncAction(onSave);
  const footer = (
    <>
      <ErrorText message={saving.errorMessage} />
      <Button label="Save" isBusy={saving.isRunning} onPress={saving.run} />
    </>
  );
  return (
    <Sheet isVisible title={title} footer={footer} hasChanges={hasChanges} onClose={onClose}>
      {children}
    </Sheet>
  );
}
