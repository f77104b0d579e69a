import cors from 'cors';
import express from 'express';

import { CAMERA_CLIP_PATH } from '@/dev/preview/cameraClip';
import { createSampleClip } from '@/dev/seed/sampleClips';

import { startHttpServer } from './httpServer';
import type { RunningService } from './serviceGroup';
import type { StackAddresses } from './stackAddresses';

/** Serves the video that the preview's camera films. */
export async function startSampleMediaServer({ host, ports }: StackAddresses): Promise<RunningService> {
  // Rendering it during the first request would exceed the camera's ready timeout.
  const { file } = await createSampleClip('camera');
  const app = express()
    .use(cors())
    .get(CAMERA_CLIP_PATH, (_request, response) => response.sendFile(file, { dotfiles: 'allow' }));
  return startHttpServer(app, host, ports.sampleMedia);
}
