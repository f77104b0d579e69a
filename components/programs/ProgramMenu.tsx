import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { Media } from '@/domain/records/log';
import type { Program } from '@/domain/records/programs';
import { useLog } from '@/hooks/session/useLog';
import { useSession } from '@/hooks/session/useSession';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { showErrorToast, showToast } from '@/hooks/useToast';
import { selectItemsOfProgram } from '@/lib/log/selectors';
import { replaceReference } from '@/lib/programs/programEdits';

import { RenameProgramSheet } from './RenameProgramSheet';
import { ShiftItemsSheet } from './ShiftItemsSheet';
import { VideoSourceSheet } from './VideoSourceSheet';

export type ProgramSheet = 'menu' | 'rename' | 'replaceReference' | 'shift' | 'delete';

interface ProgramMenuProps {
  program: Program;
  openSheet: ProgramSheet | null;
  onOpenSheet: (sheet: ProgramSheet | null) => void;
}

/** The program's menu and the sheets that it leads to. */
export function ProgramMenu({ program, openSheet, onOpenSheet }: ProgramMenuProps): ReactElement {
  const navigation = useRootNavigation();
  const session = useSession();
  const hasItems = useLog((log) => selectItemsOfProgram(log, program.id).length > 0);
  const closeSheet = (): void => onOpenSheet(null);

  async function selectReference(video: Media): Promise<void> {
    const hasMovedItems = await replaceReference(session, program, video.id);
    const action = { label: 'Shift', onPress: () => onOpenSheet('shift') };
    showToast(
      hasMovedItems || !hasItems
        ? { message: 'Reference video replaced' }
        : { message: 'Video replaced. The elements kept their times.', action },
    );
  }

  function deleteProgram(): void {
    closeSheet();
    navigation.goBack();
    session.deleteRecord('programs', program.id).catch(showErrorToast);
  }

  return (
    <>
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={program.name}
        onClose={closeSheet}
        actions={[
          { title: 'Rename or change type', icon: 'pencil', onPress: () => onOpenSheet('rename') },
          {
            title: 'Replace reference video',
            subtitle: 'Rehearsals are matched again',
            icon: 'swap-horizontal',
            onPress: () => onOpenSheet('replaceReference'),
          },
          { title: 'Shift all elements', icon: 'time', isDisabled: !hasItems, onPress: () => onOpenSheet('shift') },
          { title: 'Delete program', icon: 'trash', isDestructive: true, onPress: () => onOpenSheet('delete') },
        ]}
      />
      {openSheet === 'rename' && <RenameProgramSheet program={program} onClose={closeSheet} />}
      {openSheet === 'shift' && <ShiftItemsSheet program={program} onClose={closeSheet} />}
      <VideoSourceSheet
        isVisible={openSheet === 'replaceReference'}
        title="New reference video"
        skaterId={program.skaterId}
        excludedMediaIds={[program.referenceMediaId]}
        onSelect={(video) => selectReference(video).catch(showErrorToast)}
        onClose={closeSheet}
      />
      <ConfirmDialog
        isVisible={openSheet === 'delete'}
        title={`Delete “${program.name}”?`}
        message="Its elements, PPC sheet and rehearsal matches are deleted. The videos stay in the log."
        confirmLabel="Delete"
        onConfirm={deleteProgram}
        onCancel={closeSheet}
      />
    </>
  );
}
