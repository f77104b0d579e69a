import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

import { ClipOrderList } from '@/components/studio/ClipOrderList';
import { DraftPreview } from '@/components/studio/DraftPreview';
import { ExportFooter } from '@/components/studio/ExportFooter';
import { FramingHint } from '@/components/studio/FramingHint';
import { MusicList } from '@/components/studio/MusicList';
import { MusicStartControl } from '@/components/studio/MusicStartControl';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { colors } from '@/constants/theme';
import { MAX_TITLE_LENGTH } from '@/domain/limits';
import { drawableTitleSchema } from '@/domain/studio/drawableText';
import { EXPORT_LIFETIME_DAYS, MAX_DAILY_RENDER_COUNT, sumClipDurationsMs } from '@/domain/studio/limits';
import { CLOSING_CARD_DURATION_MS, TITLE_DURATION_MS } from '@/domain/studio/videoLayout';
import { useLog } from '@/hooks/session/useLog';
import { useSelectedSkater } from '@/hooks/skaters/useSelectedSkater';
import { useClipSelection } from '@/hooks/studio/useClipSelection';
import { useMusicUpload } from '@/hooks/studio/useMusicUpload';
import { usePreviewPlayback } from '@/hooks/studio/usePreviewPlayback';
import { useStartExport } from '@/hooks/studio/useStartExport';
import { useStudioDraft } from '@/hooks/studio/useStudioDraft';
import type { RootScreenProps } from '@/lib/navigation/routes';
import { formatTime } from '@/lib/playback/timeText';
import { suggestTitle } from '@/lib/studio/studioDraft';

const FORMAT_OPTIONS = [
  { value: 'vertical', label: 'Vertical' },
  { value: 'landscape', label: 'Landscape' },
] as const;

export function StudioEditorScreen({ navigation }: RootScreenProps<'StudioEditor'>): ReactElement {
  const skaterId = useSelectedSkater().id;
  const draft = useStudioDraft();
  const { fields, updateDraft } = draft;
  const { format, musicStartMs } = fields;
  const { titleDateRange: dateRange, selectedClips: clips, selectClips } = useClipSelection(draft);
  const musicFile = useLog((log) => log.musicFiles.get(fields.musicFileId ?? ''));
  const playback = usePreviewPlayback();
  const musicUpload = useMusicUpload(selectMusic);
  const startExport = useStartExport(draft);
  const titleInput = useRef<TextInput>(null);
  const title = fields.title ?? suggestTitle(clips);
  const parsedTitle = drawableTitleSchema.safeParse(title);
  const durationMs = TITLE_DURATION_MS + sumClipDurationsMs(clips) + CLOSING_CARD_DURATION_MS;

  function selectMusic(musicFileId: string | null): void {
    if (musicFileId === fields.musicFileId) return;
    playback.stop();
    updateDraft({ musicFileId, musicStartMs: 0 });
  }

  function exportVideo(): void {
    if (!parsedTitle.success) return titleInput.current?.focus();
    playback.stop();
    const musicKey = musicFile?.objectKey ?? null;
    startExport.run({ skaterId, title: parsedTitle.data, format, musicKey, musicStartMs, ...dateRange }, clips);
  }

  if (clips.length === 0) {
    return (
      <Screen header={<ScreenHeader title="Finish your video" onBack={navigation.goBack} />}>
        <EmptyState
          icon="film"
          title="No clips picked"
          message="Your title and music are saved. Pick at least one clip."
        >
          <Button label="Pick clips" variant="secondary" onPress={() => navigation.popTo('StudioClips')} />
        </EmptyState>
      </Screen>
    );
  }

  const subtitle = `Step 2 of 2 · ${formatTime(durationMs, 0)} long`;
  return (
    <Screen
      header={<ScreenHeader title="Finish your video" subtitle={subtitle} onBack={navigation.goBack} />}
      footer={
        <ExportFooter
          clips={clips}
          isUploadingMusic={musicUpload.progressFraction !== null}
          isBusy={startExport.isRunning}
          errorMessage={startExport.errorMessage}
          onExport={exportVideo}
        />
      }
    >
      <TextField
        ref={titleInput}
        label="Title"
        value={title}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
        hint={title.length > MAX_TITLE_LENGTH / 2 ? `${title.length} of ${MAX_TITLE_LENGTH} characters` : undefined}
        errorMessage={parsedTitle.error?.issues[0]?.message}
        onChangeText={(text) => updateDraft({ title: text })}
      />
      <SegmentedControl
        accessibilityLabel="Format"
        options={FORMAT_OPTIONS}
        value={format}
        onChange={(value) => updateDraft({ format: value })}
      />
      <DraftPreview
        clips={clips}
        title={title}
        dateRange={dateRange}
        format={format}
        isMuted={musicFile !== undefined}
        playingIndex={playback.clipIndex}
        onPlayingIndexChange={playback.playClip}
      />
      <FramingHint clips={clips} format={format} />

      <SectionHeader title="Music" />
      <MusicList selectedId={musicFile?.id ?? null} upload={musicUpload} onSelect={selectMusic} />
      {musicFile && (
        <MusicStartControl
          musicFile={musicFile}
          startMs={musicStartMs}
          videoDurationMs={durationMs}
          isPlaying={playback.isActive}
          onTogglePlaying={playback.isActive ? playback.stop : playback.playMusic}
          onChange={(startMs) => updateDraft({ musicStartMs: startMs })}
        />
      )}

      <SectionHeader title="Order" />
      <ClipOrderList
        clips={clips}
        onChange={(changedClips) => {
          playback.stop();
          selectClips(changedClips);
        }}
      />
      <AppText variant="secondary" color={colors.textMuted} isCentered>
        You can export {MAX_DAILY_RENDER_COUNT} videos a day. Each is kept for {EXPORT_LIFETIME_DAYS} days.
      </AppText>
    </Screen>
  );
}
