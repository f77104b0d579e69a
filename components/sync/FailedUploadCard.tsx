import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredClipRow } from '@/components/storage/StoredClipRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';
import type { Media } from '@/domain/records/log';
import { useSession } from '@/hooks/session/useSession';
import { useUploadStatus } from '@/hooks/session/useUploadStatus';

import { IssueActions } from './IssueActions';

export function FailedUploadCard({ media, onOpenMenu }: { media: Media; onOpenMenu: () => void }): ReactNode {
  const { retryUpload } = useSession();
  const status = useUploadStatus(media.id);
  if (status.state !== 'failed') return null;

  return (
    <Card style={styles.card}>
      <StoredClipRow media={media} onPress={onOpenMenu} />
      <View style={styles.actions}>
        <IssueActions reason={status.message}>
          <Button
            label="Retry"
            accessibilityLabel="Retry upload"
            icon="refresh"
            variant="accent"
            shape="pill"
            onPress={() => retryUpload(media.id)}
          />
          <Button label="More options" variant="secondary" shape="pill" onPress={onOpenMenu} />
        </IssueActions>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
  actions: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
