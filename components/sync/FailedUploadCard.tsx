import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredClipRow } from '@/components/storage/StoredClipRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';
import type { Media } from '@/domain/records/log';
import { useSession } from '@/hooks/session/useSession';
import { useUploadStatus } from '@/hooks/session/useUploadStatus';
import { useRootNavigation } from '@/hooks/useRootNavigation';

import { IssueActions } from './IssueActions';

export function FailedUploadCard({ media }: { media: Media }): ReactNode {
  const navigation = useRootNavigation();
  const { retryUpload } = useSession();
  const status = useUploadStatus(media.id);
  if (status.state !== 'failed') return null;

  return (
    <Card style={styles.card}>
      <StoredClipRow
        media={media}
        onPress={() => navigation.navigate('ActivityDetails', { activityId: media.activityId, mediaId: media.id })}
      />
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
          {status.code === 'quotaExceeded' && (
            <Button
              label="Manage storage"
              variant="secondary"
              shape="pill"
              onPress={() => navigation.navigate('Storage')}
            />
          )}
        </IssueActions>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs },
  actions: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
