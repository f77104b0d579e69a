import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';

import { App } from '@/app/App';
import { parseFirebaseConfig } from '@/lib/appConfig';
import { createFirebaseAuthService } from '@/lib/auth/firebaseAuthService';
import { createDeviceServices } from '@/lib/device/createDeviceServices';
import { createCloudServices } from '@/lib/firebase/cloudServices';
import { initializeFirebase } from '@/lib/firebase/firebaseHandles';
import type { AppServices } from '@/lib/services';

// Expo inlines a variable at build time only where it is written out in full.
const firebaseConfig = parseFirebaseConfig({
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
});
const firebaseHandles = initializeFirebase(firebaseConfig, getReactNativePersistence(AsyncStorage));
const deviceServices = createDeviceServices();
const services: AppServices = {
  ...deviceServices,
  ...createCloudServices(firebaseHandles, deviceServices.fileStore),
  auth: createFirebaseAuthService(firebaseHandles.auth, AsyncStorage),
};

// The splash screen stays until the stored log is loaded, so a launch shows no empty frame and no spinner.
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
