import type { Media } from '@/domain/records/log';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { showToast } from '@/hooks/useToast';
import { formatMediaCount } from '@/lib/activities/activityText';

/**
 * Returns a function that confirms an import and offers to open its newest Activity. An import is filed under its day
 * of filming, which may be far down the Log.
 */
export function useImportAnnouncement(): (importedMedia: readonly Media[]) => void {
  const navigation = useRootNavigation();
  return (importedMedia) => {
    if (importedMedia.length === 0) return;
    const { activityId } = importedMedia.reduce((newest, media) =>
      media.capturedAt > newest.capturedAt ? media : newest,
    );
    showToast({
      message: `Imported ${formatMediaCount(importedMedia)}`,
      action: { label: 'Open', onPress: () => navigation.navigate('ActivityDetails', { activityId }) },
    });
  };
}
