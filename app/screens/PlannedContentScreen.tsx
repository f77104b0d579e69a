import { useState, type ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/activity/MissingRecordScreen';
import { CategoryAdvice } from '@/components/programs/CategoryAdvice';
import { ContentSheet } from '@/components/programs/ContentSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Program } from '@/domain/records/programs';
import { usePlannedContent } from '@/hooks/programs/usePlannedContent';
import { useLog } from '@/hooks/session/useLog';
import { useViewExport } from '@/hooks/sharing/useViewExport';
import { useServices } from '@/hooks/useServices';
import { showErrorToast } from '@/hooks/useToast';
import type { RootScreenProps } from '@/lib/navigation/routes';
import { describeProgram, formatSheet, type SheetLayout } from '@/lib/programs/sheetText';

const LAYOUT_OPTIONS = [
  { value: 'category', label: 'By category' },
  { value: 'skatingOrder', label: 'Skating order' },
] as const;

export function PlannedContentScreen({ navigation, route }: RootScreenProps<'PlannedContent'>): ReactElement {
  const program = useLog((log) => log.programs.get(route.params.programId));
  if (!program) return <MissingRecordScreen noun="program" />;
  return <PlannedContentView program={program} onBack={navigation.goBack} />;
}

function PlannedContentView({ program, onBack }: { program: Program; onBack: () => void }): ReactElement {
  const { shareSheet } = useServices();
  const { viewRef, share, saveToPhotos, runningAction } = useViewExport();
  const content = usePlannedContent(program);
  const skaterName = useLog((log) => log.skaterProfiles.get(program.skaterId)?.name ?? '');
  const [layout, setLayout] = useState<SheetLayout>('category');
  const [isSharing, setIsSharing] = useState(false);

  if (content.entries.length === 0) {
    return (
      <Screen header={<ScreenHeader title="PPC sheet" subtitle={program.name} onBack={onBack} />}>
        <EmptyState
          icon="list"
          title="Nothing planned yet"
          message="Label the program’s elements and this sheet fills itself in."
        >
          <Button label="Label elements" variant="secondary" onPress={onBack} />
        </EmptyState>
      </Screen>
    );
  }

  const shareButton = (
    <Button label="Share" shape="pill" isBusy={runningAction !== null} onPress={() => setIsSharing(true)} />
  );
  return (
    <Screen header={<ScreenHeader title="PPC sheet" onBack={onBack} action={shareButton} />}>
      <SegmentedControl
        accessibilityLabel="Sheet layout"
        options={LAYOUT_OPTIONS}
        value={layout}
        onChange={setLayout}
      />
      <ContentSheet
        ref={viewRef}
        title={program.name}
        subtitle={describeProgram(program, skaterName)}
        content={content}
        layout={layout}
      />
      <CategoryAdvice program={program} content={content} />
      <ActionSheet
        isVisible={isSharing}
        title="Share the sheet"
        onClose={() => setIsSharing(false)}
        actions={[
          {
            title: 'Share as text',
            icon: 'document-text',
            onPress: () =>
              shareSheet.shareText(formatSheet(content, layout, program, skaterName)).catch(showErrorToast),
          },
          { title: 'Share as a picture', icon: 'image', onPress: share },
          { title: 'Save to Photos', icon: 'download', onPress: saveToPhotos },
        ]}
      />
    </Screen>
  );
}
