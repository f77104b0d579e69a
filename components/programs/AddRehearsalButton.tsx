import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { Media } from '@/domain/records/log';
import type { Program, Rehearsal } from '@/domain/records/programs';
import { useAddRehearsal } from '@/hooks/programs/useAddRehearsal';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { showErrorToast } from '@/hooks/useToast';

import { VideoSourceSheet } from './VideoSourceSheet';

interface AddRehearsalButtonProps {
  program: Program;
  rehearsals: readonly Rehearsal[];
}

export function AddRehearsalButton({ program, rehearsals }: AddRehearsalButtonProps): ReactElement {
  const navigation = useRootNavigation();
  const addRehearsal = useAddRehearsal();
  const [isChoosingVideo, setIsChoosingVideo] = useState(false);

  async function addVideo(video: Media): Promise<void> {
    const { id } = await addRehearsal(program.id, video.id);
    // An import can take minutes, during which the user may have left this screen.
    if (navigation.isFocused()) navigation.navigate('Rehearsal', { rehearsalId: id });
  }

  return (
    <>
      <Button label="Add rehearsal" icon="add" onPress={() => setIsChoosingVideo(true)} />
      <VideoSourceSheet
        isVisible={isChoosingVideo}
        title="Add a rehearsal"
        skaterId={program.skaterId}
        excludedMediaIds={[program.referenceMediaId, ...rehearsals.map((rehearsal) => rehearsal.mediaId)]}
        onRecord={() => navigation.navigate('Record', { rehearsalProgramId: program.id })}
        onSelect={(video) => addVideo(video).catch(showErrorToast)}
        onClose={() => setIsChoosingVideo(false)}
      />
    </>
  );
}
