import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { StatusChip } from '@/components/ui/StatusChip';
import type { Media } from '@/domain/records/log';
import type { Program, Rehearsal } from '@/domain/records/programs';
import { useAddRehearsal } from '@/hooks/programs/useAddRehearsal';
import { useRehearsalStatus } from '@/hooks/programs/useRehearsalStatus';
import { useLog } from '@/hooks/session/useLog';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { showErrorToast } from '@/hooks/useToast';

import { REHEARSAL_STATUS_STYLES } from './rehearsalStatusStyles';
import { VideoRow } from './VideoRow';
import { VideoSourceSheet } from './VideoSourceSheet';

interface RehearsalListProps {
  program: Program;
  rehearsals: readonly Rehearsal[];
}

export function RehearsalList({ program, rehearsals }: RehearsalListProps): ReactElement {
  const navigation = useRootNavigation();
  const addRehearsal = useAddRehearsal();
  const [isChoosingVideo, setIsChoosingVideo] = useState(false);

  function addVideo(video: Media): void {
    addRehearsal(program.id, video.id).then(
      ({ id }) => navigation.navigate('Rehearsal', { rehearsalId: id }),
      showErrorToast,
    );
  }

  return (
    <>
      {rehearsals.length === 0 && (
        <Notice
          icon="musical-notes"
          title="No rehearsals yet"
          message="Film a run-through with the music playing. We line it up with the program, element by element."
        />
      )}
      <Button label="Add rehearsal" icon="add" variant="accent" onPress={() => setIsChoosingVideo(true)} />
      {rehearsals.map((rehearsal) => (
        <RehearsalRow key={rehearsal.id} program={program} rehearsal={rehearsal} />
      ))}
      <VideoSourceSheet
        isVisible={isChoosingVideo}
        title="Add a rehearsal"
        skaterId={program.skaterId}
        excludedMediaIds={[program.referenceMediaId, ...rehearsals.map((rehearsal) => rehearsal.mediaId)]}
        onRecord={() => navigation.navigate('Record', { rehearsalProgramId: program.id })}
        onSelect={addVideo}
        onClose={() => setIsChoosingVideo(false)}
      />
    </>
  );
}

function RehearsalRow({ program, rehearsal }: { program: Program; rehearsal: Rehearsal }): ReactNode {
  const navigation = useRootNavigation();
  const video = useLog((log) => log.media.get(rehearsal.mediaId));
  const { kind, label } = useRehearsalStatus(rehearsal, program);
  const { icon, color } = REHEARSAL_STATUS_STYLES[kind];

  return (
    video && (
      <VideoRow
        video={video}
        status={<StatusChip label={label} icon={icon} color={color} />}
        statusLabel={label}
        onPress={() => navigation.navigate('Rehearsal', { rehearsalId: rehearsal.id })}
      />
    )
  );
}
