import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';
import type { Program, Rehearsal } from '@/domain/records/programs';
import { useRehearsalStatus } from '@/hooks/programs/useRehearsalStatus';
import { useLog } from '@/hooks/session/useLog';
import { useRootNavigation } from '@/hooks/useRootNavigation';

import { REHEARSAL_STATUS_STYLES } from './rehearsalStatusStyles';
import { VideoRow } from './VideoRow';

interface RehearsalListProps {
  program: Program;
  rehearsals: readonly Rehearsal[];
}

export function RehearsalList({ program, rehearsals }: RehearsalListProps): ReactElement {
  if (rehearsals.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <EmptyState
          icon="musical-notes"
          title="No rehearsals yet"
          message="Film a run-through with the music playing. We line it up with the program, element by element."
        />
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={rehearsals}
      keyExtractor={({ id }) => id}
      // A new rehearsal is the first row, which the default would keep above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: rehearsal }) => <RehearsalRow program={program} rehearsal={rehearsal} />}
    />
  );
}

function RehearsalRow({ program, rehearsal }: { program: Program; rehearsal: Rehearsal }): ReactNode {
  const navigation = useRootNavigation();
  const video = useLog((log) => log.media.get(rehearsal.mediaId));
  const { kind, label } = useRehearsalStatus(rehearsal, program);
  const { icon, color } = REHEARSAL_STATUS_STYLES[kind];
  if (!video) return null;

  return (
    <View style={styles.row}>
      <VideoRow
        video={video}
        status={{ label, icon, color }}
        onPress={() => navigation.navigate('Rehearsal', { rehearsalId: rehearsal.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
