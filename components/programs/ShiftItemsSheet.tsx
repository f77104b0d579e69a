import { useState, type ReactElement } from 'react';

import { FormSheet } from '@/components/activity/FormSheet';
import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';
import type { Program } from '@/domain/records/programs';
import { useLog } from '@/hooks/session/useLog';
import { useSession } from '@/hooks/session/useSession';
import { selectItemsOfProgram } from '@/lib/log/selectors';
import { formatTime } from '@/lib/playback/timeText';
import { formatOffset, parseOffset } from '@/lib/programs/musicMapping';
import { shiftProgramTimes } from '@/lib/programs/programEdits';

import { OffsetField } from './OffsetField';

export function ShiftItemsSheet({ program, onClose }: { program: Program; onClose: () => void }): ReactElement {
  const session = useSession();
  const firstStartMs = useLog((log) => selectItemsOfProgram(log, program.id)[0]?.musicStartMs ?? 0);
  const [shiftText, setShiftText] = useState(formatOffset(0));
  const shiftMs = parseOffset(shiftText);

  async function saveShift(): Promise<void> {
    if (shiftMs === null) return;
    await shiftProgramTimes(session, program, shiftMs);
    onClose();
  }

  return (
    <FormSheet title="Shift all elements" hasChanges={shiftMs !== 0} onSave={saveShift} onClose={onClose}>
      <AppText color={colors.textSecondary}>For a new reference video whose music starts at another moment.</AppText>
      <OffsetField
        label="Shift in seconds"
        text={shiftText}
        describeOffset={(offsetMs) => `The first element will start at ${formatTime(firstStartMs + offsetMs, 1)}.`}
        onChange={setShiftText}
      />
    </FormSheet>
  );
}
