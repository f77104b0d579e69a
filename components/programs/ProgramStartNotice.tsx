import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { Program } from '@/domain/records/programs';
import { useSession } from '@/hooks/session/useSession';
import { showErrorToast } from '@/hooks/useToast';
import type { ClipController } from '@/lib/playback/clipController';
import { formatTime } from '@/lib/playback/timeText';

interface ProgramStartNoticeProps {
  program: Program;
  controller: ClipController;
}

/** Shows `programStartMs`, and sets it to the position of the paused reference video. */
export function ProgramStartNotice({ program, controller }: ProgramStartNoticeProps): ReactElement {
  const { updateRecord } = useSession();
  const pausedAtMs = useStore(controller.store, (state) => (state.isPlaying ? null : Math.round(state.positionMs)));

  return (
    <Notice
      tone="neutral"
      icon="stopwatch"
      title={`Skating starts at ${formatTime(program.programStartMs, 1)}`}
      message="The second-half bonus is timed from here. To change it, pause on the first movement."
    >
      {pausedAtMs !== null && pausedAtMs !== program.programStartMs && (
        <Button
          label={`Start at ${formatTime(pausedAtMs, 1)}`}
          variant="secondary"
          shape="pill"
          onPress={() => updateRecord('programs', program.id, { programStartMs: pausedAtMs }).catch(showErrorToast)}
        />
      )}
    </Notice>
  );
}
