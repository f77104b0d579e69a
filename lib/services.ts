import type { AuthService } from '@/lib/auth/authService';
import type { MediaPicker } from '@/lib/import/mediaPicker';
import type { FrameExtractor } from '@/lib/playback/frameExtractor';
import type { CameraService } from '@/lib/recording/cameraService';
import type { SessionServices } from '@/lib/session/sessionServices';
import type { PhotoLibrary, ShareSheet } from '@/lib/sharing/sharingServices';
import type { CreateAudioPlayer } from '@/lib/studio/audioPlayer';

/** Everything that the app takes from the device and the network. An entry point builds it and passes it to `App`. */
export interface AppServices extends SessionServices {
  auth: AuthService;
  camera: CameraService;
  createAudioPlayer: CreateAudioPlayer;
  frameExtractor: FrameExtractor;
  mediaPicker: MediaPicker;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
}
