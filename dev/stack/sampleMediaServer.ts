import cors from 'cors';
import express from 'express';

import { CAMERA_CLIP_PATH } from '@/dev/preview/cameraClip';
import { createSampleClip } from '@/dev/seed/sampleClips';

import { startHttpServer } from './httpServer';
import type { RunningService } from './serviceGroup';
import type { StackAddresses } from './stackAddresses';

/** Serves the video that the preview's camera films. It is rendered at the first request, unless it is cached. */
export function startSampleMediaServer({ host, ports }: StackAddresses): Promise<RunningService> {
  const app = express()
    .use(cors())
    .get(CAMERA_CLIP_PATH, async (_request, response) => {
      response.sendFile((await createSampleClip('camera')).file, { dotfiles: 'allow' });
    });
  return startHttpServer(app, host, ports.sampleMedia);
}
