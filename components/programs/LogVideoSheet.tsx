import { FlashList } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import type { Media } from '@/domain/records/log';
import { useLog } from '@/hooks/session/useLog';
import { selectActivitiesOfSkater, selectMediaOfActivity } from '@/lib/log/selectors';

import { VideoRow } from './VideoRow';

interface VideoListProps {
  skaterId: string;
  excludedMediaIds: readonly string[];
  onSelect: (video: Media) => void;
}

interface LogVideoSheetProps extends VideoListProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Lists the skater's videos, newest first. `onSelect` runs after the dismissal, so it may open another sheet. */
export function LogVideoSheet({ isVisible, onSelect, onClose, ...listProps }: LogVideoSheetProps): ReactElement {
  const selectedVideo = useRef<Media | null>(null);

  function selectVideo(video: Media): void {
    selectedVideo.current = video;
    onClose();
  }

  function reportSelection(): void {
    if (selectedVideo.current) onSelect(selectedVideo.current);
    selectedVideo.current = null;
  }

  return (
    <Sheet isVisible={isVisible} title="Choose a video" layout="fill" onClose={onClose} onDismissed={reportSelection}>
      <VideoList {...listProps} onSelect={selectVideo} />
    </Sheet>
  );
}

function VideoList({ skaterId, excludedMediaIds, onSelect }: VideoListProps): ReactElement {
  const activities = useLog((log) => selectActivitiesOfSkater(log, skaterId));
  const media = useLog((log) => log.media);
  const videos = activities
    .flatMap((activity) => [...selectMediaOfActivity({ media }, activity.id)].reverse())
    .filter(({ id, kind }) => kind === 'video' && !excludedMediaIds.includes(id));

  if (videos.length === 0) {
    return <EmptyState icon="videocam" title="No videos to choose from" message="Record or import one instead." />;
  }
  return (
    <FlashList
      data={videos}
      keyExtractor={(video) => video.id}
      renderItem={({ item: video }) => (
        <View style={styles.row}>
          <VideoRow video={video} onPress={() => onSelect(video)} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
});
