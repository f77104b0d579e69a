import { Platform } from 'react-native';

/* eslint-disable @typescript-eslint/no-require-imports -- Each entry point imports modules that throw on the other's platform. */
if (Platform.OS === 'web') require('./preview/startPreview');
else require('./phone/startPhoneApp');
