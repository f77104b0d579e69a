import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/app/App';
import { createNavigationState, type ScreenTarget } from '@/dev/screenTarget';
import type { AppServices } from '@/lib/services';

import { buildSkater, TEST_SKATER_ID } from './factories';
import { createSyncedDevice, type SyncedDeviceOptions } from './memory/memoryDevice';
import { createTestServices, type TestServices } from './testServices';

export interface RenderOptions extends SyncedDeviceOptions {
  /** Replaces stand-ins. */
  services?: Partial<AppServices>;
  /** Runs before the first render, for example to call `services.cloud.handleFunction`. */
  prepare?(services: TestServices): void | Promise<void>;
}

/** Renders the app as it starts on `services`. Calling it again after `screen.unmount()` is a restart. */
export async function renderApp(services: AppServices, target: ScreenTarget = { name: 'Log' }): Promise<void> {
  render(<App services={services} initialNavigationState={createNavigationState(target)} />);
  await act(async () => {});
}

/**
 * Renders the whole app, signed in and showing `target`, with its real store and navigation over in-memory stand-ins.
 * Unless `records` has `skaterProfiles`, the account has one skater, Anna, whose id is TEST_SKATER_ID.
 */
export async function renderScreen(target: ScreenTarget, options: RenderOptions = {}): Promise<TestServices> {
  const records = { skaterProfiles: [buildSkater({ id: TEST_SKATER_ID })], ...options.records };
  const device = await createSyncedDevice({ ...options, records });
  const services = Object.assign(createTestServices(device), options.services);
  await options.prepare?.(services);
  await renderApp(services, target);
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0));
  return services;
}
