import { createStore } from 'zustand/vanilla';

import type { AuthService } from '@/lib/auth/authService';
import { createDeviceAudioPlayer } from '@/lib/device/audioPlayer';
import type { MediaPicker } from '@/lib/import/mediaPicker';
import type { FrameExtractor } from '@/lib/playback/frameExtractor';
import type { PhotoLibrary, ShareSheet } from '@/lib/sharing/sharingServices';
import type { CreateAudioPlayer } from '@/lib/studio/audioPlayer';

import type { MemoryDevice } from './memory/memoryDevice';
import { MemoryCamera } from './memoryCamera';

/** The services of a screen test. A test changes a result with, for example, `mockResolvedValue`. */
export interface TestServices extends MemoryDevice {
  auth: AuthService;
  camera: MemoryCamera;
  createAudioPlayer: CreateAudioPlayer;
  frameExtractor: jest.Mocked<FrameExtractor>;
  mediaPicker: jest.Mocked<MediaPicker>;
  photoLibrary: jest.Mocked<PhotoLibrary>;
  shareSheet: jest.Mocked<ShareSheet>;
}

/** `signInWithToken` takes its token as the account id. */
function createMemoryAuth(initialAccountId: string | null): AuthService {
  const store = createStore<string | null>(() => initialAccountId);
  return {
    subscribeToAccountId(listener) {
      listener(store.getState());
      return store.subscribe((accountId) => listener(accountId));
    },
    signInWithToken: async (accountId) => store.setState(accountId, true),
    signOut: async () => store.setState(null, true),
  };
}

/** By default the pickers are cancelled, and saving and sharing succeed. */
export function createTestServices(device: MemoryDevice, { isSignedIn = true } = {}): TestServices {
  return {
    ...device,
    auth: createMemoryAuth(isSignedIn ? device.cloud.accountId : null),
    camera: new MemoryCamera(device.fileStore),
    createAudioPlayer: createDeviceAudioPlayer,
    frameExtractor: {
      extractFrames: jest.fn(async ({ uri, timesMs }) => timesMs.map((timeMs) => ({ uri: `${uri}#${timeMs}` }))),
    },
    mediaPicker: { pickMedia: jest.fn().mockResolvedValue([]), pickMusic: jest.fn().mockResolvedValue(null) },
    photoLibrary: { saveFile: jest.fn().mockResolvedValue('saved') },
    shareSheet: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
    },
  };
}
