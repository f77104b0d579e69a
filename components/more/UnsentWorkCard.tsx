import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Notice } from '@/components/ui/Notice';
import { colors } from '@/constants/theme';
import { formatBytes, formatCount } from '@/domain/formatting';
import type { Media } from '@/domain/records/log';
import { useSession } from '@/hooks/session/useSession';
import { useUnsentMedia, useUnsentWork } from '@/hooks/session/useUnsentWork';
import { showPhotosPermissionToast } from '@/hooks/sharing/useFileExport';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/hooks/useToast';
import { describeUnsentWork } from '@/lib/account/describeUnsentWork';
import { describeMedia } from '@/lib/activities/activityText';

const MAX_LISTED_MEDIA_COUNT = 8;

/** Names what exists only on this device and offers to save those clips to Photos. Renders nothing otherwise. */
export function UnsentWorkCard({ consequence }: { consequence: string }): ReactNode {
  const { photoLibrary } = useServices();
  const { mediaFiles } = useSession();
  const description = describeUnsentWork(useUnsentWork());
  const unsentMedia = useUnsentMedia();

  const saveAll = useAsyncAction(async (mediaList: readonly Media[]) => {
    const errors: unknown[] = [];
    for (const media of mediaList) {
      try {
        const result = await photoLibrary.saveFile(await mediaFiles.getLocalUri(media.id));
        if (result === 'permissionDenied') return showPhotosPermissionToast();
      } catch (error) {
        errors.push(error);
      }
    }
    showToast({
      message: `Saved ${mediaList.length - errors.length} of ${mediaList.length} to Photos`,
      isError: errors.length > 0,
    });
    if (errors.length > 0) throw errors[0];
  });

  if (description === null) return null;
  const lines = unsentMedia
    .slice(0, MAX_LISTED_MEDIA_COUNT)
    .map((media) => `${describeMedia(media)} · ${formatBytes(media.bytes)}`);
  if (unsentMedia.length > lines.length) lines.push(`and ${unsentMedia.length - lines.length} more`);

  return (
    <Notice tone="warning" title={description} message={consequence}>
      {unsentMedia.length > 0 && (
        <>
          <AppText variant="secondary" color={colors.textSecondary}>
            {lines.join('\n')}
          </AppText>
          <Button
            label={`Save ${formatCount(unsentMedia.length, 'clip')} to Photos`}
            variant="secondary"
            icon="download"
            isBusy={saveAll.isRunning}
            onPress={() => saveAll.run(unsentMedia)}
          />
          <ErrorText message={saveAll.errorMessage} />
        </>
      )}
    </Notice>
  );
}
