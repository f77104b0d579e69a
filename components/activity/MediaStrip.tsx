import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MediaThumbnail } from '@/components/playback/MediaThumbnail';
import { OverlayText } from '@/components/playback/OverlayText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import type { Media } from '@/domain/records/log';
import { useLog } from '@/hooks/session/useLog';
import { selectSegmentsOfMedia } from '@/lib/log/selectors';
import { formatTime } from '@/lib/playback/timeText';

export const MEDIA_STRIP_HEIGHT = 52;

interface MediaStripProps {
  mediaList: readonly Media[];
  selectedMediaId: string;
  onSelect: (mediaId: string) => void;
  onAdd: () => void;
}

export function MediaStrip({ mediaList, selectedMediaId, onSelect, onAdd }: MediaStripProps): ReactElement {
  const listRef = useRef<FlashListRef<Media>>(null);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const isMotionReduced = useReducedMotion();
  const selectedIndex = mediaList.findIndex((media) => media.id === selectedMediaId);

  // Centering the selected tile also brings the next one within reach.
  useEffect(() => {
    if (!isListLoaded) return;
    void listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5, animated: !isMotionReduced });
  }, [isListLoaded, isMotionReduced, selectedIndex]);

  return (
    <View style={styles.strip}>
      <View style={styles.list}>
        <FlashList
          ref={listRef}
          horizontal
          onLoad={() => setIsListLoaded(true)}
          data={mediaList}
          extraData={selectedMediaId}
          keyExtractor={(media) => media.id}
          showsHorizontalScrollIndicator={false}
          renderItem={({ item, index }) => (
            <MediaTile
              media={item}
              label={`${item.kind === 'video' ? 'Video' : 'Photo'} ${index + 1} of ${mediaList.length}`}
              isSelected={item.id === selectedMediaId}
              onPress={() => onSelect(item.id)}
            />
          )}
        />
      </View>
      <Touchable accessibilityLabel="Add a video or photo" onPress={onAdd} style={styles.add}>
        <Icon name="add" size={24} />
      </Touchable>
    </View>
  );
}

interface MediaTileProps {
  media: Media;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function MediaTile({ media, label, isSelected, onPress }: MediaTileProps): ReactElement {
  const isLabelled = useLog((log) => selectSegmentsOfMedia(log, media.id).some(({ elementId }) => elementId !== null));
  return (
    <Touchable
      accessibilityLabel={label}
      aria-valuetext={isLabelled ? 'Labelled' : undefined}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <MediaThumbnail media={media} style={styles.thumbnail}>
        <View style={styles.caption}>
          {isLabelled && <Icon name="pricetag" size={10} color={colors.accent} />}
          {media.durationMs === null ? (
            <Icon name="image" size={12} />
          ) : (
            <OverlayText style={styles.duration}>{formatTime(media.durationMs, 0)}</OverlayText>
          )}
        </View>
      </MediaThumbnail>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.sm },
  list: { flex: 1, height: MEDIA_STRIP_HEIGHT },
  tile: {
    width: 76,
    height: MEDIA_STRIP_HEIGHT,
    marginRight: spacing.xs,
    padding: 2,
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedTile: { borderColor: colors.accent },
  thumbnail: { flex: 1 },
  caption: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    minHeight: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: 6,
    backgroundColor: colors.overlayPanel,
  },
  duration: { fontSize: 11 },
  add: {
    width: MEDIA_STRIP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
});
