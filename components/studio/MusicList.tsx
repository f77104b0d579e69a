import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { MAX_MUSIC_BYTES } from '@/domain/api/uploads';
import { formatBytes } from '@/domain/formatting';
import type { MusicFile } from '@/domain/records/studio';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useLog } from '@/hooks/session/useLog';
import { useSession } from '@/hooks/session/useSession';
import type { MusicUpload } from '@/hooks/studio/useMusicUpload';
import { showErrorToast } from '@/hooks/useToast';
import { selectMusicFiles } from '@/lib/log/selectors';

interface SoundOptionProps {
  title: string;
  subtitle: string;
  isSelected: boolean;
  onSelect: () => void;
  action?: ReactNode;
}

function SoundOption({ title, subtitle, isSelected, onSelect, action }: SoundOptionProps): ReactElement {
  return (
    <View style={styles.row}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={title}
        accessibilityHint={subtitle}
        onPress={onSelect}
        style={styles.option}
      >
        <View style={styles.radio}>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={isSelected ? colors.accent : colors.textMuted}
          />
        </View>
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary" color={colors.textMuted}>
            {subtitle}
          </AppText>
        </View>
      </Touchable>
      {action}
    </View>
  );
}

interface MusicListProps {
  /** Null is the rink sound. */
  selectedId: string | null;
  upload: MusicUpload;
  onSelect: (musicFileId: string | null) => void;
}

export function MusicList({ selectedId, upload, onSelect }: MusicListProps): ReactElement {
  const { deleteRecord } = useSession();
  const musicFiles = useLog(selectMusicFiles);
  const isOnline = useIsOnline();
  const [deletion, setDeletion] = useState<{ musicFile: MusicFile; isConfirming: boolean } | null>(null);
  const closeDialog = (): void => setDeletion(deletion && { ...deletion, isConfirming: false });

  function deleteMusic(): void {
    closeDialog();
    if (deletion) deleteRecord('musicFiles', deletion.musicFile.id).catch(showErrorToast);
  }

  return (
    <>
      <ListGroup>
        <SoundOption
          title="Rink sound"
          subtitle="Keep the sound of your clips"
          isSelected={selectedId === null}
          onSelect={() => onSelect(null)}
        />
        {musicFiles.map((musicFile) => (
          <SoundOption
            key={musicFile.id}
            title={musicFile.name}
            subtitle={formatBytes(musicFile.bytes)}
            isSelected={musicFile.id === selectedId}
            onSelect={() => onSelect(musicFile.id)}
            action={
              <IconButton
                icon="trash-outline"
                variant="plain"
                color={colors.textSecondary}
                accessibilityLabel={`Delete ${musicFile.name}`}
                onPress={() => setDeletion({ musicFile, isConfirming: true })}
              />
            }
          />
        ))}
        {upload.progressFraction === null ? (
          <ListRow
            icon="musical-notes"
            title="Add music"
            subtitle={isOnline ? `A file of up to ${formatBytes(MAX_MUSIC_BYTES)}` : 'Needs a connection'}
            isDisabled={!isOnline}
            onPress={upload.addMusic}
          />
        ) : (
          <View style={styles.upload}>
            <AppText variant="bodyStrong">Uploading music…</AppText>
            <ProgressBar fraction={upload.progressFraction} accessibilityLabel="Music upload" />
          </View>
        )}
      </ListGroup>
      <ErrorText message={upload.errorMessage} />
      <ConfirmDialog
        isVisible={deletion?.isConfirming ?? false}
        title="Delete this music?"
        message={`“${deletion?.musicFile.name}” is removed from your storage. Finished videos keep their sound.`}
        confirmLabel="Delete music"
        onConfirm={deleteMusic}
        onCancel={closeDialog}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  option: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    paddingRight: spacing.sm,
    paddingVertical: 10,
  },
  radio: { width: 36, alignItems: 'center' },
  text: { flex: 1, gap: 2 },
  upload: { gap: spacing.sm, padding: 14 },
});
