import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaThumbnail } from '@/components/playback/MediaThumbnail';
import { colors, radii } from '@/constants/theme';
import type { Media } from '@/domain/records/log';
import type { TimeRange } from '@/domain/segments';
import { getFraction, listTiles } from '@/lib/playback/timelineWindow';

const TILES_PER_WINDOW = 6;

interface FilmstripProps {
  media: Media;
  window: TimeRange;
}

export const Filmstrip = memo(function Filmstrip({ media, window }: FilmstripProps): ReactElement {
  return (
    <View style={styles.strip}>
      {listTiles(window, TILES_PER_WINDOW).map((tile) => (
        <MediaThumbnail
          key={Math.round(tile.startMs)}
          media={media}
          timeMs={(tile.startMs + tile.endMs) / 2}
          style={[styles.tile, { left: `${100 * getFraction(tile.startMs, window)}%` }]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { height: 52, overflow: 'hidden', borderRadius: radii.thumbnail, backgroundColor: colors.surface },
  tile: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: `${100 / TILES_PER_WINDOW}%`,
    borderRadius: 0,
    borderRightWidth: 1,
    borderColor: colors.background,
  },
});
