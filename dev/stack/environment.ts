import { getServiceUrl, type StackAddresses } from './stackAddresses';

/** Stops the Google and AWS SDKs from requesting credentials from a cloud metadata address. */
export const NO_METADATA_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  AWS_EC2_METADATA_DISABLED: 'true',
};

/** Stops the Expo and Firebase CLIs from sending telemetry and checking for updates. */
export const OFFLINE_ENVIRONMENT = {
  ...NO_METADATA_ENVIRONMENT,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

/** Directs the Firebase Admin SDK and the test helpers to the stack, in this process and in its later children. */
export function configureProcessForStack(addresses: StackAddresses): void {
  Object.assign(process.env, NO_METADATA_ENVIRONMENT, {
    RINKREEL_STACK_URL: getServiceUrl(addresses, 'app'),
    GCLOUD_PROJECT: addresses.projectId,
    FIRESTORE_EMULATOR_HOST: `${addresses.host}:${addresses.ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${addresses.host}:${addresses.ports.auth}`,
  });
}
