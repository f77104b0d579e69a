import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MissingRecordScreen } from '@/components/activity/MissingRecordScreen';
import { PhotoView } from '@/components/playback/PhotoView';
import { ExportMenuButton } from '@/components/player/ExportMenuButton';
import { PlayerHeader } from '@/components/player/PlayerHeader';
import { colors } from '@/constants/theme';
import type { Media } from '@/domain/records/log';
import { useMediaCaption } from '@/hooks/activity/useMediaCaption';
import { useSafeAreaPadding } from '@/hooks/playback/useSafeAreaPadding';
import { useLog } from '@/hooks/session/useLog';
import type { RootScreenProps } from '@/lib/navigation/routes';

export function PhotoViewerScreen({ route }: RootScreenProps<'PhotoViewer'>): ReactElement {
  const media = useLog((log) => log.media.get(route.params.mediaId));
  return media ? <PhotoViewer key={media.id} media={media} /> : <MissingRecordScreen noun="photo" />;
}

function PhotoViewer({ media }: { media: Media }): ReactElement {
  const safeAreaPadding = useSafeAreaPadding();
  const { skaterName, dateText } = useMediaCaption(media);
  const [isHeaderVisible, setIsHeaderVisible] = useState(true);
  return (
    <View style={styles.screen}>
      <PhotoView media={media} zoom={{ onTap: () => setIsHeaderVisible((isVisible) => !isVisible) }} />
      {isHeaderVisible && (
        <View pointerEvents="box-none" style={[StyleSheet.absoluteFill, safeAreaPadding]}>
          <PlayerHeader title={skaterName} subtitle={dateText}>
            <ExportMenuButton media={media} />
          </PlayerHeader>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
