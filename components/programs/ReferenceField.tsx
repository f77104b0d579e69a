import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ErrorText } from '@/components/ui/ErrorText';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Touchable } from '@/components/ui/Touchable';
import { colors, getTintStyle, radii, spacing } from '@/constants/theme';
import { formatCount } from '@/domain/formatting';
import type { Media } from '@/domain/records/log';
import { useLog } from '@/hooks/session/useLog';
import { selectSegmentsOfMedia } from '@/lib/log/selectors';

import { VideoRow } from './VideoRow';
import { VideoSourceSheet } from './VideoSourceSheet';

interface ReferenceFieldProps {
  skaterId: string;
  video: Media | undefined;
  errorMessage: string | null;
  onChange: (video: Media) => void;
}

export function ReferenceField({ skaterId, video, errorMessage, onChange }: ReferenceFieldProps): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  const labelCount = useLog(
    (log) => selectSegmentsOfMedia(log, video?.id ?? null).filter((segment) => segment.elementId !== null).length,
  );

  return (
    <>
      <SectionHeader title="Reference video" />
      {video ? (
        <VideoRow video={video} onPress={() => setIsChoosing(true)} />
      ) : (
        <Touchable accessibilityLabel="Choose a video" onPress={() => setIsChoosing(true)} style={styles.placeholder}>
          <Icon name="videocam" size={30} color={colors.accent} />
          <AppText variant="bodyStrong" color={colors.accent}>
            Choose a video
          </AppText>
        </Touchable>
      )}
      <ErrorText message={errorMessage} />
      <AppText variant="secondary" color={colors.textMuted}>
        {labelCount > 0
          ? `The program starts with the video’s ${formatCount(labelCount, 'labelled segment')}.`
          : 'Use a full run-through in which the music is easy to hear. Rehearsals are matched to its sound.'}
      </AppText>
      <VideoSourceSheet
        isVisible={isChoosing}
        title="Reference video"
        skaterId={skaterId}
        onSelect={onChange}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    ...getTintStyle(colors.accent),
    minHeight: 132,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
