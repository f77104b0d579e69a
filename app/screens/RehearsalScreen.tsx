import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MissingRecordScreen } from '@/components/activity/MissingRecordScreen';
import { MediaThumbnail } from '@/components/playback/MediaThumbnail';
import { MatchStatusNotice } from '@/components/programs/MatchStatusNotice';
import { OffsetEditor } from '@/components/programs/OffsetEditor';
import { RehearsalReview } from '@/components/programs/RehearsalReview';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { radii } from '@/constants/theme';
import { useLog } from '@/hooks/session/useLog';
import { useSession } from '@/hooks/session/useSession';
import { showErrorToast } from '@/hooks/useToast';
import type { RootScreenProps } from '@/lib/navigation/routes';
import { formatFilmingTime } from '@/lib/programs/comparisonPartners';
import { getMusicMapping } from '@/lib/programs/musicMapping';

export function RehearsalScreen({ navigation, route }: RootScreenProps<'Rehearsal'>): ReactElement {
  const { rehearsalId } = route.params;
  const { deleteRecord } = useSession();
  const rehearsal = useLog((log) => log.rehearsals.get(rehearsalId));
  const program = useLog((log) => rehearsal && log.programs.get(rehearsal.programId));
  const video = useLog((log) => rehearsal && log.media.get(rehearsal.mediaId));
  const reference = useLog((log) => program && log.media.get(program.referenceMediaId));
  const filmingTime = useLog((log) => video && formatFilmingTime(log, video));
  const [mode, setMode] = useState<'review' | 'editOffset' | 'confirmRemoval'>('review');
  const showReview = (): void => setMode('review');

  if (!rehearsal || !program || !video) return <MissingRecordScreen noun="rehearsal" />;
  if (mode === 'editOffset') {
    return <OffsetEditor rehearsal={rehearsal} video={video} reference={reference} onClose={showReview} />;
  }

  function removeRehearsal(): void {
    showReview();
    navigation.goBack();
    deleteRecord('rehearsals', rehearsalId).catch(showErrorToast);
  }

  const mapping = getMusicMapping(rehearsal);
  const statusNotice = (
    <MatchStatusNotice program={program} rehearsal={rehearsal} onEditOffset={() => setMode('editOffset')} />
  );
  return (
    <Screen
      layout={mapping ? 'fill' : 'scroll'}
      header={
        <ScreenHeader
          title="Rehearsal"
          subtitle={filmingTime}
          onBack={navigation.goBack}
          action={
            <IconButton
              icon="trash-outline"
              accessibilityLabel="Remove rehearsal"
              onPress={() => setMode('confirmRemoval')}
            />
          }
        />
      }
    >
      {mapping ? (
        <RehearsalReview
          program={program}
          rehearsal={rehearsal}
          video={video}
          mapping={mapping}
          statusNotice={statusNotice}
        />
      ) : (
        <>
          <MediaThumbnail media={video} style={styles.poster}>
            <IconButton
              icon="play"
              variant="overlay"
              accessibilityLabel="Play video"
              onPress={() => navigation.navigate('ClipPlayer', { mediaId: video.id })}
            />
          </MediaThumbnail>
          {statusNotice}
        </>
      )}
      <ConfirmDialog
        isVisible={mode === 'confirmRemoval'}
        title="Remove this rehearsal?"
        message="The video and its segments stay in the log."
        confirmLabel="Remove"
        onConfirm={removeRehearsal}
        onCancel={showReview}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  poster: { aspectRatio: 16 / 9, borderRadius: radii.button },
});
