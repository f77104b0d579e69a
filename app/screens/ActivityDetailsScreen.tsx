import { useCallback, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ActivityEditorSheet } from '@/components/activity/ActivityEditorSheet';
import { MediaOptions } from '@/components/activity/MediaOptions';
import { MEDIA_STRIP_HEIGHT, MediaStrip } from '@/components/activity/MediaStrip';
import { MissingRecordScreen } from '@/components/activity/MissingRecordScreen';
import { PhotoPreview } from '@/components/activity/PhotoPreview';
import { VideoReview } from '@/components/activity/VideoReview';
import { AddMediaSheet } from '@/components/import/AddMediaSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, useBottomInset } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { formatDate } from '@/domain/calendarDates';
import { useLog } from '@/hooks/session/useLog';
import { getActivityTitle } from '@/lib/activities/activityText';
import { selectMediaOfActivity } from '@/lib/log/selectors';
import type { RootScreenProps } from '@/lib/navigation/routes';

export function ActivityDetailsScreen({ navigation, route }: RootScreenProps<'ActivityDetails'>): ReactElement {
  const { activityId, mediaId } = route.params;
  const activity = useLog((log) => log.activities.get(activityId));
  const skaterName = useLog((log) => log.skaterProfiles.get(activity?.skaterId ?? '')?.name);
  const mediaList = useLog((log) => selectMediaOfActivity(log, activityId));
  const [openSheet, setOpenSheet] = useState<'editor' | 'notes' | 'addMedia' | null>(null);
  const bottomInset = useBottomInset();
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const scrollToPlayer = useCallback(
    () => scrollViewRef.current?.scrollTo({ y: MEDIA_STRIP_HEIGHT + spacing.sm, animated: !isMotionReduced }),
    [isMotionReduced],
  );

  if (!activity) return <MissingRecordScreen noun="session" />;

  const media = mediaList.find(({ id }) => id === mediaId) ?? mediaList[0];
  const nextVideo = media && mediaList.slice(mediaList.indexOf(media) + 1).find(({ kind }) => kind === 'video');
  const selectMedia = (id: string | undefined): void => navigation.setParams({ mediaId: id });
  const openEditor = (): void => setOpenSheet('editor');
  const openAddMedia = (): void => setOpenSheet('addMedia');
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen
      layout="fill"
      header={
        <ScreenHeader
          title={getActivityTitle(activity)}
          subtitle={`${formatDate(activity.date, 'EEE, MMM d, yyyy')} · ${skaterName}`}
          onBack={navigation.goBack}
          action={<IconButton icon="pencil" accessibilityLabel="Edit session" onPress={openEditor} />}
        />
      }
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xl }]}
      >
        {media ? (
          <>
            <MediaStrip mediaList={mediaList} selectedMediaId={media.id} onSelect={selectMedia} onAdd={openAddMedia} />
            <View key={media.id} style={styles.section}>
              {media.kind === 'video' ? (
                <VideoReview
                  media={media}
                  skaterId={activity.skaterId}
                  onShowPlayer={scrollToPlayer}
                  onShowNextClip={nextVideo && (() => selectMedia(nextVideo.id))}
                />
              ) : (
                <PhotoPreview media={media} />
              )}
            </View>
          </>
        ) : (
          <EmptyState icon="videocam" title="No videos or photos" message="Record or import one for this session.">
            <Button label="Add a video or photo" icon="add" onPress={openAddMedia} />
          </EmptyState>
        )}
        <SectionHeader title="Session notes" />
        <Touchable
          accessibilityLabel="Edit notes"
          aria-valuetext={activity.notes}
          onPress={() => setOpenSheet('notes')}
        >
          <Card>
            <AppText color={activity.notes ? colors.text : colors.textMuted}>
              {activity.notes || 'Add what went well, and what to work on.'}
            </AppText>
          </Card>
        </Touchable>
        {media && (
          <MediaOptions
            key={`options ${media.id}`}
            media={media}
            activity={activity}
            hasSiblings={mediaList.length > 1}
          />
        )}
      </ScrollView>
      {(openSheet === 'editor' || openSheet === 'notes') && (
        <ActivityEditorSheet activity={activity} shouldFocusNotes={openSheet === 'notes'} onClose={closeSheet} />
      )}
      <AddMediaSheet
        isVisible={openSheet === 'addMedia'}
        title="Add to this session"
        activityId={activityId}
        onImported={([importedMedia]) => selectMedia(importedMedia?.id)}
        onClose={closeSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  section: { gap: 10 },
});
