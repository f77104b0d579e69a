import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaThumbnail } from '@/components/playback/MediaThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { colors, radii, spacing, withOpacity } from '@/constants/theme';
import { formatCount } from '@/domain/formatting';
import type { Media } from '@/domain/records/log';
import { useStudioDraft } from '@/hooks/studio/useStudioDraft';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { showToast } from '@/hooks/useToast';

const GLOW_COLORS = [withOpacity(colors.accent, 0.22), withOpacity(colors.accent, 0)] as const;

/** Starts a video or continues the draft. Up to three of `coverVideos` decorate it. */
export function NewVideoCard({ coverVideos }: { coverVideos: readonly Media[] }): ReactElement {
  const navigation = useRootNavigation();
  const { fields, updateDraft, clearDraft } = useStudioDraft();
  const draftClipCount = fields.clipIds.length;
  const openEditor = (): void => navigation.navigate('StudioClips');

  function discardDraft(): void {
    clearDraft();
    showToast({ message: 'Draft discarded', action: { label: 'Undo', onPress: () => updateDraft(fields) } });
  }

  return (
    <Card style={styles.card}>
      <LinearGradient colors={GLOW_COLORS} style={StyleSheet.absoluteFill} />
      {coverVideos.length > 0 && (
        <View style={styles.covers}>
          {coverVideos.slice(0, COVER_STYLES.length).map((video, index) => (
            <MediaThumbnail key={video.id} media={video} style={[styles.cover, COVER_STYLES[index]]} />
          ))}
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="title" isCentered>
          {draftClipCount > 0 ? 'Pick up your draft' : 'Make a highlight video'}
        </AppText>
        <AppText color={colors.textSecondary} isCentered>
          {draftClipCount > 0
            ? `${formatCount(draftClipCount, 'clip')} picked so far.`
            : 'Your best attempts with music, names and dates, ready to share.'}
        </AppText>
      </View>
      {draftClipCount > 0 ? (
        <View style={styles.actions}>
          <Button
            label="Discard"
            accessibilityLabel="Discard draft"
            variant="secondary"
            onPress={discardDraft}
            style={styles.discard}
          />
          <Button label="Continue" accessibilityLabel="Continue draft" onPress={openEditor} style={styles.continue} />
        </View>
      ) : (
        <Button label="New video" icon="add" onPress={openEditor} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  covers: { height: 144, alignItems: 'center', justifyContent: 'center' },
  cover: {
    position: 'absolute',
    width: 168,
    aspectRatio: 4 / 3,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.background,
  },
  centerCover: { zIndex: 1 },
  leftCover: { transform: [{ translateX: -56 }, { translateY: 6 }, { rotate: '-9deg' }, { scale: 0.8 }] },
  rightCover: { transform: [{ translateX: 56 }, { translateY: 6 }, { rotate: '9deg' }, { scale: 0.8 }] },
  text: { gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  discard: { flexGrow: 1 },
  continue: { flexGrow: 3 },
});

const COVER_STYLES = [styles.centerCover, styles.leftCover, styles.rightCover];
