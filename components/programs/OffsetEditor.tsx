import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Media } from '@/domain/records/log';
import type { Rehearsal } from '@/domain/records/programs';
import { useSession } from '@/hooks/session/useSession';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { createConstantMapping, describeMapping, formatOffset, parseOffset } from '@/lib/programs/musicMapping';

import { MomentPicker } from './MomentPicker';
import { OffsetField } from './OffsetField';
import { OffsetPreview } from './OffsetPreview';

const STEP_OPTIONS = [
  { value: 'pickMoment', label: 'Pick a moment' },
  { value: 'adjust', label: 'Fine-tune' },
] as const;

interface OffsetEditorProps {
  rehearsal: Rehearsal;
  video: Media;
  reference: Media | undefined;
  onClose: () => void;
}

/** Sets `manualOffsetMs`. Without an offset or a guess to adjust, the user first picks one instant in both videos. */
export function OffsetEditor({ rehearsal, video, reference, onClose }: OffsetEditorProps): ReactElement {
  const { updateRecord } = useSession();
  const knownOffsetMs = rehearsal.manualOffsetMs ?? rehearsal.offsetMs;
  const [step, setStep] = useState<'pickMoment' | 'adjust'>(knownOffsetMs === null ? 'pickMoment' : 'adjust');
  const [initialText] = useState(formatOffset(knownOffsetMs ?? 0));
  const [offsetText, setOffsetText] = useState(initialText);
  const [pickedReferenceMs, setPickedReferenceMs] = useState<number>();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const offsetMs = parseOffset(offsetText);
  const isPickingMoment = reference !== undefined && step === 'pickMoment';

  const saving = useAsyncAction(async (manualOffsetMs: number | null) => {
    await updateRecord('rehearsals', rehearsal.id, { manualOffsetMs });
    onClose();
  });
  const requestClose = offsetText === initialText ? onClose : () => setIsConfirmingDiscard(true);
  // The system's Back returns to the rehearsal, like the header's.
  usePreventRemove(true, requestClose);

  function alignAtMoment(referenceMs: number, rehearsalMs: number): void {
    setOffsetText(formatOffset(rehearsalMs - referenceMs));
    setPickedReferenceMs(referenceMs);
    setStep('adjust');
  }

  const saveButton = !isPickingMoment && (
    <Button
      label="Save"
      shape="pill"
      isBusy={saving.isRunning}
      isDisabled={offsetMs === null}
      onPress={() => saving.run(offsetMs)}
    />
  );
  const offsetField = (
    <OffsetField
      label="Offset in seconds"
      text={offsetText}
      describeOffset={(validOffsetMs) => describeMapping(createConstantMapping(validOffsetMs))}
      onChange={setOffsetText}
    />
  );

  return (
    <Screen header={<ScreenHeader title="Set the offset" onBack={requestClose} action={saveButton} />}>
      <ErrorText message={saving.errorMessage} />
      {reference ? (
        <>
          <SegmentedControl accessibilityLabel="Step" options={STEP_OPTIONS} value={step} onChange={setStep} />
          {isPickingMoment ? (
            <MomentPicker reference={reference} video={video} onPick={alignAtMoment} />
          ) : (
            <OffsetPreview
              reference={reference}
              video={video}
              offsetMs={offsetMs ?? 0}
              initialReferenceMs={pickedReferenceMs}
            >
              {offsetField}
            </OffsetPreview>
          )}
        </>
      ) : (
        <>
          <Notice tone="neutral" message="The reference video was deleted, so there is no preview." />
          {offsetField}
        </>
      )}
      {rehearsal.state === 'matched' && rehearsal.manualOffsetMs !== null && (
        <Button label="Use the automatic match" icon="refresh" variant="secondary" onPress={() => saving.run(null)} />
      )}
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        title="Discard this offset?"
        message="The rehearsal keeps the timing that it had."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  );
}
