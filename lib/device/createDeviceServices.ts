import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { AppServices } from '@/lib/services';
import type { CloudServices } from '@/lib/session/sessionServices';

import { createDeviceAudioPlayer } from './audioPlayer';
import { deviceCamera } from './camera';
import { createDeviceFileStore } from './fileStore';
import { createDeviceFrameExtractor } from './frameExtractor';
import { deviceKeepAwake } from './keepAwake';
import { deviceMediaPicker } from './mediaPicker';
import { createDeviceNetworkMonitor } from './networkMonitor';
import { devicePhotoLibrary } from './photoLibrary';
import { deviceShareSheet } from './shareSheet';
import { createDeviceThumbnail } from './thumbnails';

const FIRESTORE_URL = 'https://firestore.googleapis.com/';

/** The services that do not depend on Firebase. */
export type LocalServices = Omit<AppServices, keyof CloudServices | 'auth'>;

/** Returns the phone's real services. The phone counts as online while it can reach `reachabilityUrl`. */
export function createDeviceServices(reachabilityUrl = FIRESTORE_URL): LocalServices {
  return {
    keyValueStorage: AsyncStorage,
    fileStore: createDeviceFileStore(),
    networkMonitor: createDeviceNetworkMonitor(reachabilityUrl),
    keepAwake: deviceKeepAwake,
    createThumbnail: createDeviceThumbnail,
    createId: randomUUID,
    camera: deviceCamera,
    createAudioPlayer: createDeviceAudioPlayer,
    frameExtractor: createDeviceFrameExtractor(),
    mediaPicker: deviceMediaPicker,
    photoLibrary: devicePhotoLibrary,
    shareSheet: deviceShareSheet,
  };
}
