import { registerRootComponent } from 'expo';
import { indexedDBLocalPersistence } from 'firebase/auth';

import { App } from '@/app/App';
import { connectToEmulators } from '@/dev/connectToEmulators';
import { createNavigationState } from '@/dev/screenTarget';
import { deriveStackAddresses } from '@/dev/stack/stackAddresses';

import { skipPaintingHiddenTabs } from './hiddenTabs';
import { ignoreInterruptedPlayback } from './interruptedPlayback';
import { takeLaunchOptions } from './launchOptions';
import { createPreviewServices } from './previewServices';
import { registerSystemFont } from './systemFont';

async function startPreview(): Promise<void> {
  registerSystemFont();
  skipPaintingHiddenTabs();
  ignoreInterruptedPlayback();
  const { signInToken, screen } = takeLaunchOptions();
  const addresses = deriveStackAddresses(location.origin);
  const services = connectToEmulators(createPreviewServices(addresses), addresses, indexedDBLocalPersistence);
  if (signInToken) await services.auth.signInWithToken(signInToken);

  const initialNavigationState = screen && createNavigationState(screen);
  registerRootComponent(() => <App services={services} initialNavigationState={initialNavigationState} />);
}

void startPreview();
