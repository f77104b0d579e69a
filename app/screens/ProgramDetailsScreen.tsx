import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MissingRecordScreen } from '@/components/activity/MissingRecordScreen';
import { AddRehearsalButton } from '@/components/programs/AddRehearsalButton';
import { ProgramEditor, ProgramEditorWithVideo } from '@/components/programs/ProgramEditor';
import { ProgramMenu, type ProgramSheet } from '@/components/programs/ProgramMenu';
import { RehearsalList } from '@/components/programs/RehearsalList';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { useLog } from '@/hooks/session/useLog';
import { selectItemsOfProgram, selectRehearsalsOfProgram } from '@/lib/log/selectors';
import type { RootScreenProps } from '@/lib/navigation/routes';
import { PROGRAM_TYPE_LABELS } from '@/lib/programs/sheetText';

export function ProgramDetailsScreen({ navigation, route }: RootScreenProps<'ProgramDetails'>): ReactElement {
  const { programId } = route.params;
  const program = useLog((log) => log.programs.get(programId));
  const reference = useLog((log) => program && log.media.get(program.referenceMediaId));
  const itemCount = useLog((log) => selectItemsOfProgram(log, programId).length);
  const rehearsals = useLog((log) => selectRehearsalsOfProgram(log, programId));
  const [section, setSection] = useState<'elements' | 'rehearsals'>('elements');
  const [openSheet, setOpenSheet] = useState<ProgramSheet | null>(null);
  if (!program) return <MissingRecordScreen noun="program" />;

  const menuButton = (
    <IconButton icon="ellipsis-horizontal" accessibilityLabel="Program menu" onPress={() => setOpenSheet('menu')} />
  );
  const editor = reference ? (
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
  );

  return (
    <Screen
      layout="fill"
      header={
        <ScreenHeader
          title={program.name}
          subtitle={PROGRAM_TYPE_LABELS[program.type]}
          onBack={navigation.goBack}
          action={menuButton}
        />
      }
      footer={section === 'rehearsals' && <AddRehearsalButton program={program} rehearsals={rehearsals} />}
    >
      <View style={styles.sections}>
        <SegmentedControl
          accessibilityLabel="Part of the program"
          options={[
            { value: 'elements', label: `Elements (${itemCount})` },
            { value: 'rehearsals', label: `Rehearsals (${rehearsals.length})` },
          ]}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'elements' ? editor : <RehearsalList program={program} rehearsals={rehearsals} />}
      <ProgramMenu program={program} openSheet={openSheet} onOpenSheet={setOpenSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
