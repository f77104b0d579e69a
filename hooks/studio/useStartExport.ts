import { createStudioExportContract } from '@/domain/api/studio';
import type { ExportSettings } from '@/domain/records/studio';
import type { StudioClip } from '@/domain/studio/studioClip';
import { useSession } from '@/hooks/session/useSession';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';

import type { StudioDraft } from './useStudioDraft';

type StartArguments = [settings: Omit<ExportSettings, 'segmentIds'>, clips: readonly StudioClip[]];

/** Sends the draft to the server, and replaces the editor with the export's screen. A failure keeps the draft. */
export function useStartExport({ exportId, clearDraft }: StudioDraft): AsyncAction<StartArguments> {
  const { callFunction, createId } = useServices();
  const { waitForOutbox, pull } = useSession();
  const navigation = useRootNavigation();

  return useAsyncAction(async (...[settings, clips]: StartArguments) => {
    const clipRecordIds = clips.flatMap(({ id, media, element }) => [
      id,
      media.id,
      media.activityId,
      element?.id ?? id,
    ]);
    await waitForOutbox([settings.skaterId, ...clipRecordIds]);
    const request = { ...settings, id: exportId ?? createId(), segmentIds: clips.map((clip) => clip.id) };
    await callFunction(createStudioExportContract, request);
    await pull(['studioExports']);
    if (navigation.isFocused()) {
      navigation.popToTop();
      navigation.navigate('StudioExport', { exportId: request.id });
    }
    clearDraft();
  });
}
