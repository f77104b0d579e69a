import { configureProcessForStack } from '@/dev/stack/environment';
import type { ServiceGroup } from '@/dev/stack/serviceGroup';
import { deriveStackAddresses } from '@/dev/stack/stackAddresses';
import { startTestStack } from '@/dev/stack/testStack';

import { closeBrowser } from './browser';

/**
 * Lets a script outside Jest use `openPhone` and the account helpers. It uses the running stack at `stackUrl`, or
 * starts one with a production build of the preview.
 */
export async function preparePreviewStack(services: ServiceGroup, stackUrl?: string): Promise<void> {
  configureProcessForStack(stackUrl ? deriveStackAddresses(stackUrl) : await startTestStack(services, 'preview'));
  services.add({ stop: closeBrowser });
}
