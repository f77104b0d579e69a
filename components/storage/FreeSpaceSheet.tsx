import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { StatusChip } from '@/components/ui/StatusChip';
import { colors, spacing } from '@/constants/theme';
import { formatBytes, formatCount } from '@/domain/formatting';
import type { Media } from '@/domain/records/log';
import { useLog } from '@/hooks/session/useLog';
import { useSessionSelection } from '@/hooks/session/useSessionSelection';
import { formatMediaCount } from '@/lib/activities/activityText';
import { listLargestMedia } from '@/lib/localMedia/phoneUsage';
import type { LogCollections } from '@/lib/log/logState';
import { selectSegmentsOfMedia } from '@/lib/log/selectors';
import { computeQuotaShortage, sumBytes } from '@/lib/storage/quotaShortage';

import { ClipSizeRow } from './ClipSizeRow';
import { DeleteClipsSheet } from './DeleteClipsSheet';

/** Names the work that a deletion of the clip would lose. */
function getUsageChip(log: LogCollections, mediaId: string): ComponentProps<typeof StatusChip> {
  const isInProgram =
    [...log.programs.values()].some((program) => program.referenceMediaId === mediaId) ||
    [...log.rehearsals.values()].some((rehearsal) => rehearsal.mediaId === mediaId);
  if (isInProgram) return { label: 'In a program', icon: 'musical-notes', color: colors.warning };
  const segmentCount = selectSegmentsOfMedia(log, mediaId).length;
  if (segmentCount === 0) return { label: 'No segments' };
  return { label: formatCount(segmentCount, 'segment'), icon: 'cut', color: colors.accent };
}

function SelectableClipRow(props: { media: Media; isChecked: boolean; onPress: () => void }): ReactElement {
  const chip = useLog(useShallow((log) => getUsageChip(log, props.media.id)));
  return <ClipSizeRow {...props} status={<StatusChip {...chip} />} statusLabel={chip.label} />;
}

function describeSelection(selectedBytes: number, missingBytes: number): string {
  if (selectedBytes < missingBytes) {
    return `Choose ${formatBytes(missingBytes - selectedBytes)}${selectedBytes > 0 ? ' more' : ''} to back everything up.`;
  }
  if (selectedBytes === 0) return 'Choose the clips to delete.';
  return `This frees ${formatBytes(selectedBytes)}${missingBytes > 0 ? ', which is enough' : ''}.`;
}

/** Lists the uploaded clips, largest first, for deleting several at once. */
export function FreeSpaceSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }): ReactElement {
  const mediaById = useLog((log) => log.media);
  const missingBytes = useSessionSelection(computeQuotaShortage)?.missingBytes ?? 0;
  const uploadedMedia = useMemo(() => listLargestMedia(mediaById, mediaById.size), [mediaById]);
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  // The confirmation has its own copy of the selection, from which deleted clips do not disappear.
  const [confirmation, setConfirmation] = useState<{ isVisible: boolean; mediaList: readonly Media[] } | null>(null);
  const selectedMedia = uploadedMedia.filter(({ id }) => selectedIds.includes(id));

  function toggleSelection(mediaId: string): void {
    setSelectedIds((ids) => (ids.includes(mediaId) ? ids.filter((id) => id !== mediaId) : [...ids, mediaId]));
  }

  function finishConfirmation(): void {
    setConfirmation(null);
    if (selectedMedia.length === 0) onClose();
  }

  const footer = uploadedMedia.length > 0 && (
    <>
      <AppText variant="secondary" color={colors.textSecondary} isCentered aria-live="polite">
        {describeSelection(sumBytes(selectedMedia), missingBytes)}
      </AppText>
      <Button
        label={selectedMedia.length === 0 ? 'Delete' : `Delete ${formatMediaCount(selectedMedia)}`}
        icon="trash"
        variant="destructive"
        isDisabled={selectedMedia.length === 0}
        onPress={() => setConfirmation({ isVisible: true, mediaList: selectedMedia })}
      />
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      title="Free cloud space"
      layout="fill"
      footer={footer}
      onClose={onClose}
      onDismissed={() => setSelectedIds([])}
    >
      {uploadedMedia.length === 0 ? (
        <EmptyState
          icon="cloud"
          title="No clips in the cloud"
          message="Music that you added in Studio takes space too. You can delete it there."
        />
      ) : (
        <View style={styles.list}>
          <FlashList
            data={uploadedMedia}
            keyExtractor={({ id }) => id}
            renderItem={({ item: media }) => (
              <SelectableClipRow
                media={media}
                isChecked={selectedIds.includes(media.id)}
                onPress={() => toggleSelection(media.id)}
              />
            )}
          />
        </View>
      )}
      {confirmation && (
        <DeleteClipsSheet
          {...confirmation}
          onClose={() => setConfirmation({ ...confirmation, isVisible: false })}
          onDismissed={finishConfirmation}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    marginHorizontal: -spacing.lg,
    marginBottom: -spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
});
