import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ComparisonPlayer, type ComparisonSide } from '@/components/playback/ComparisonPlayer';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Media } from '@/domain/records/log';
import type { Rehearsal } from '@/domain/records/programs';
import { useSession } from '@/hooks/session/useSession';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { createConstantMapping, describeMapping, formatOffset, parseOffset } from '@/lib/programs/musicMapping';

import { OffsetField } from './OffsetField';
import { SoundChip, type AudioSide } from './SoundChip';

const PLAYER_HEIGHT_FRACTION = 0.46;

interface OffsetEditorProps {
  rehearsal: Rehearsal;
  video: Media;
  reference: Media | undefined;
  onClose: () => void;
}

function createWholeSide(media: Media, label: string): ComparisonSide {
  return { media, label, range: { startMs: 0, endMs: media.durationMs ?? 0 } };
}

/** Sets `manualOffsetMs` while both videos play on one clock. It starts from the server's offset or best guess. */
export function OffsetEditor({ rehearsal, video, reference, onClose }: OffsetEditorProps): ReactElement {
  const { updateRecord } = useSession();
  const height = useWindowDimensions().height * PLAYER_HEIGHT_FRACTION;
  const [initialText] = useState(formatOffset(rehearsal.manualOffsetMs ?? rehearsal.offsetMs ?? 0));
  const [offsetText, setOffsetText] = useState(initialText);
  const [audioSide, setAudioSide] = useState<AudioSide>('first');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const offsetMs = parseOffset(offsetText);

  const saving = useAsyncAction(async (manualOffsetMs: number | null) => {
    await updateRecord('rehearsals', rehearsal.id, { manualOffsetMs });
    onClose();
  });
  const requestClose = offsetText === initialText ? onClose : () => setIsConfirmingDiscard(true);
  // The system's Back returns to the rehearsal, like the header's.
  usePreventRemove(true, requestClose);

  return (
    <Screen
      header={
        <ScreenHeader
          title="Set the offset"
          subtitle="Get both in step"
          onBack={requestClose}
          action={
            <Button
              label="Save"
              shape="pill"
              isBusy={saving.isRunning}
              isDisabled={offsetMs === null}
              onPress={() => saving.run(offsetMs)}
            />
          }
        />
      }
    >
      <ErrorText message={saving.errorMessage} />
      {reference ? (
        <ComparisonPlayer
          first={createWholeSide(reference, 'Reference')}
          second={createWholeSide(video, 'Rehearsal')}
          offsetMs={offsetMs ?? 0}
          audioSide={audioSide}
          style={{ height }}
        />
      ) : (
        <Notice tone="neutral" message="The reference video was deleted, so there is no preview." />
      )}
      <OffsetField
        label="Offset in seconds"
        text={offsetText}
        describeOffset={(validOffsetMs) => describeMapping(createConstantMapping(validOffsetMs))}
        onChange={setOffsetText}
      />
      <ChipGroup layout="wrap">
        {reference && <SoundChip audioSide={audioSide} firstLabel="Reference" onChange={setAudioSide} />}
        {rehearsal.manualOffsetMs !== null && (
          <Chip label="Use the automatic match" icon="refresh" onPress={() => saving.run(null)} />
        )}
      </ChipGroup>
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
