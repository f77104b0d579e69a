import { useState, type ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/activity/MissingRecordScreen';
import { ProgramEditor, ProgramEditorWithVideo } from '@/components/programs/ProgramEditor';
import { ProgramMenu, type ProgramSheet } from '@/components/programs/ProgramMenu';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLog } from '@/hooks/session/useLog';
import type { RootScreenProps } from '@/lib/navigation/routes';
import { PROGRAM_TYPE_LABELS } from '@/lib/programs/sheetText';

export function ProgramDetailsScreen({ navigation, route }: RootScreenProps<'ProgramDetails'>): ReactElement {
  const program = useLog((log) => log.programs.get(route.params.programId));
  const reference = useLog((log) => program && log.media.get(program.referenceMediaId));
  const [openSheet, setOpenSheet] = useState<ProgramSheet | null>(null);
  if (!program) return <MissingRecordScreen noun="program" />;

  return (
    <Screen
      layout="fill"
      header={
        <ScreenHeader
          title={program.name}
          subtitle={PROGRAM_TYPE_LABELS[program.type]}
          onBack={navigation.goBack}
          action={
            <IconButton
              icon="ellipsis-horizontal"
              accessibilityLabel="Program menu"
              onPress={() => setOpenSheet('menu')}
            />
          }
        />
      }
    >
      {reference ? (
        <ProgramEditorWithVideo key={reference.id} program={program} reference={reference} />
      ) : (
        <ProgramEditor program={program}>
          <Notice
            tone="warning"
            icon="videocam-off"
            title="The reference video was deleted"
            message="The elements and the PPC sheet are still here. Choose another video to watch and label the program."
          >
            <Button label="Choose a video" variant="secondary" onPress={() => setOpenSheet('replaceReference')} />
          </Notice>
        </ProgramEditor>
      )}
      <ProgramMenu program={program} openSheet={openSheet} onOpenSheet={setOpenSheet} />
    </Screen>
  );
}
