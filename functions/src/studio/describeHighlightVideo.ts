import type { StudioExport } from '@/domain/records/studio';
import { decodeTrackingPath, type TrackingSample } from '@/domain/tracking/trackingPath';
import { findRecord } from '@/functions/src/database/records';
import type { ObjectStorage } from '@/functions/src/storage/objectStorage';
import { signSourceUrl } from '@/functions/src/storage/storagePaths';

import { loadExportSources } from './exportSources';
import type { HighlightVideo } from './video/highlightVideo';

async function loadTrackingSamples(accountId: string, mediaId: string): Promise<TrackingSample[]> {
  const trackingPath = await findRecord(accountId, 'trackingPaths', mediaId);
  return (trackingPath && decodeTrackingPath(trackingPath.encodedSamples)) ?? [];
}

/** Converts an export to the renderer's input, from the records as they are now. */
export async function describeHighlightVideo(
  objectStorage: ObjectStorage,
  accountId: string,
  studioExport: StudioExport,
): Promise<HighlightVideo> {
  const { format, title, dateFrom, dateTo, musicStartMs } = studioExport;
  const { skater, clips, musicFile } = await loadExportSources(accountId, studioExport);
  return {
    format,
    titleCard: { title, skaterName: skater.name, dateFrom, dateTo },
    clips: await Promise.all(
      clips.map(async ({ media, objectKey, element, startMs, endMs, name, date }, index) => ({
        source: await signSourceUrl(objectStorage, accountId, objectKey),
        displayName: `Clip ${index + 1}: ${media.fileName ?? name}`,
        startMs,
        endMs,
        caption: { name, code: element?.code ?? '', date },
        trackingSamples: await loadTrackingSamples(accountId, media.id),
      })),
    ),
    music: musicFile && {
      source: await signSourceUrl(objectStorage, accountId, musicFile.objectKey),
      displayName: musicFile.name,
      startMs: musicStartMs,
    },
  };
}
