import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import { App } from '@/app/App';
import { connectToEmulators } from '@/dev/connectToEmulators';
import { deriveStackAddresses, getServiceUrl } from '@/dev/stack/stackAddresses';
import { createDeviceServices } from '@/lib/device/createDeviceServices';

const metroAddress = Constants.expoConfig?.hostUri;
if (!metroAddress) throw new Error('expoConfig.hostUri is not set. Load this entry point from "npm run dev".');

const addresses = deriveStackAddresses(`http://${metroAddress}`);
const deviceServices = createDeviceServices(getServiceUrl(addresses, 'firestore'));
const services = connectToEmulators(deviceServices, addresses, getReactNativePersistence(AsyncStorage));

registerRootComponent(() => <App services={services} />);
