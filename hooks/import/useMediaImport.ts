import { create } from 'zustand';

import type { Media } from '@/domain/records/log';
import { useSession } from '@/hooks/session/useSession';
import { useSelectedSkater } from '@/hooks/skaters/useSelectedSkater';
import { useServices } from '@/hooks/useServices';
import { importMedia, type ImportFailure } from '@/lib/import/importMedia';
import type { PickMediaOptions } from '@/lib/import/mediaPicker';

interface ImportState {
  /** Null when no import is running. */
  progressText: string | null;
  failures: readonly ImportFailure[];
}

/** The state is global, so that it survives leaving the screen that started the import. */
export const useImportState = create<ImportState>(() => ({ progressText: null, failures: [] }));

// Android's picker rejects the whole selection when it cannot read one video.
const PICKER_FAILURE: ImportFailure = {
  fileName: 'Your selection',
  message: "Your phone couldn't open one of these. Pick fewer at a time, or use Browse files.",
};

export function clearImportFailures(): void {
  useImportState.setState({ failures: [] });
}

export type MediaImportOptions = Partial<PickMediaOptions> & { activityId?: string };

/**
 * Returns a function that opens the system picker and imports the selection for the selected skater. It resolves with
 * the imported Media and never rejects: `ImportStatus` shows the progress and the failures.
 */
export function useMediaImport(): (options?: MediaImportOptions) => Promise<Media[]> {
  const session = useSession();
  const { mediaPicker, fileStore } = useServices();
  const skaterId = useSelectedSkater().id;

  return async ({ source = 'photos', selection = 'multiple', activityId } = {}) => {
    // After the picker closes, the system may still be copying the files or downloading them from iCloud.
    useImportState.setState({ progressText: 'Getting your files…', failures: [] });
    try {
      const files = await mediaPicker.pickMedia({ source, selection });
      const { importedMedia, failures } = await importMedia(session, fileStore, {
        files,
        skaterId,
        activityId,
        onFileStart: (fileIndex) =>
          useImportState.setState({ progressText: `Importing ${fileIndex + 1} of ${files.length}…` }),
      });
      // A caller that asks for one video can use the copy that the log already has.
      const existingVideo = selection === 'singleVideo' ? failures[0]?.existingMedia : undefined;
      useImportState.setState({ progressText: null, failures: existingVideo ? [] : failures });
      return existingVideo ? [existingVideo] : importedMedia;
    } catch {
      useImportState.setState({ progressText: null, failures: [PICKER_FAILURE] });
      return [];
    }
  };
}
