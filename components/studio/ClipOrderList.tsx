import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayText } from '@/components/playback/OverlayText';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListRow';
import { colors, radii, spacing } from '@/constants/theme';
import { formatDate } from '@/domain/calendarDates';
import type { StudioClip } from '@/domain/studio/studioClip';
import { formatSeconds } from '@/lib/playback/timeText';
import { getPosterTimeMs } from '@/lib/studio/clipLibrary';
import { moveItem } from '@/lib/studio/studioDraft';

import { SkaterThumbnail } from './SkaterThumbnail';

interface ClipOrderListProps {
  clips: readonly StudioClip[];
  onChange: (clips: readonly StudioClip[]) => void;
}

export function ClipOrderList({ clips, onChange }: ClipOrderListProps): ReactElement {
  return (
    <ListGroup>
      {clips.map((clip, index) => (
        <View key={clip.id} style={styles.row}>
          <SkaterThumbnail aspectRatio={0.85} media={clip.media} timeMs={getPosterTimeMs(clip)} style={styles.picture}>
            <View style={styles.position}>
              <OverlayText color={colors.textInverse}>{index + 1}</OverlayText>
            </View>
          </SkaterThumbnail>
          <View style={styles.text}>
            <AppText variant="secondaryStrong" numberOfLines={2}>
              {clip.name}
            </AppText>
            <AppText variant="secondary" color={colors.textMuted}>
              {formatDate(clip.date, 'MMM d')} · {formatSeconds(clip.endMs - clip.startMs, 0).replace(' ', '\u00A0')}
            </AppText>
          </View>
          <IconButton
            icon="arrow-up"
            variant="plain"
            accessibilityLabel={`Move clip ${index + 1} earlier`}
            isDisabled={index === 0}
            onPress={() => onChange(moveItem(clips, index, index - 1))}
          />
          <IconButton
            icon="arrow-down"
            variant="plain"
            accessibilityLabel={`Move clip ${index + 1} later`}
            isDisabled={index === clips.length - 1}
            onPress={() => onChange(moveItem(clips, index, index + 1))}
          />
          <IconButton
            icon="close"
            variant="plain"
            color={colors.textSecondary}
            accessibilityLabel={`Remove clip ${index + 1}`}
            onPress={() => onChange(clips.filter((candidate) => candidate !== clip))}
          />
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm, paddingLeft: 10 },
  picture: { width: 48, borderRadius: radii.thumbnail },
  position: {
    position: 'absolute',
    left: 0,
    top: 0,
    minWidth: 20,
    alignItems: 'center',
    paddingVertical: 1,
    borderBottomRightRadius: radii.thumbnail,
    backgroundColor: colors.accent,
  },
  text: { flex: 1, gap: 2, marginLeft: 10 },
});
