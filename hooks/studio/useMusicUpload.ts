import { useState } from 'react';

import { useSession } from '@/hooks/session/useSession';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { uploadMusic } from '@/lib/studio/studioFiles';

export interface MusicUpload {
  /** Opens the system picker and uploads the chosen file. */
  addMusic(): void;
  /** Null unless a file is uploading. */
  progressFraction: number | null;
  errorMessage: string | null;
}

export function useMusicUpload(onUploaded: (musicFileId: string) => void): MusicUpload {
  const services = useServices();
  const { pull } = useSession();
  const [progressFraction, setProgressFraction] = useState<number | null>(null);

  const { run, errorMessage } = useAsyncAction(async () => {
    const file = await services.mediaPicker.pickMusic();
    if (!file) return;
    setProgressFraction(0);
    try {
      onUploaded(await uploadMusic(services, file, setProgressFraction));
      await pull(['musicFiles']);
    } finally {
      setProgressFraction(null);
    }
  });

  return { addMusic: run, progressFraction, errorMessage };
}
