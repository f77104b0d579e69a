import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { createSyncedDevice } from '@/dev/testing/memory/memoryDevice';
import { buildSmallLog } from '@/dev/testing/memory/testSession';
import { renderApp, renderScreen } from '@/dev/testing/renderScreen';
import { createTestServices } from '@/dev/testing/testServices';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

beforeEach(() => jest.mocked(hideSplashScreen).mockClear());
afterEach(() => jest.restoreAllMocks());

async function createSignedInServices() {
  return createTestServices(await createSyncedDevice({ records: buildSmallLog() }));
}

async function launchWithUnreadableStorage() {
  const services = await createSignedInServices();
  services.networkMonitor.setState({ isOnline: false });
  const multiGet = jest.spyOn(services.keyValueStorage, 'multiGet').mockRejectedValue(new Error('Arranged failure'));
  await renderApp(services);
  await screen.findByText("Couldn't open your log");
  multiGet.mockRestore();
}

describe('the splash screen', () => {
  test('stays while the log is loading', async () => {
    const services = await createSignedInServices();
    jest.spyOn(services.keyValueStorage, 'multiGet').mockReturnValue(new Promise(() => undefined));

    await renderApp(services);
    await screen.findByText('Opening your log…');

    expect(hideSplashScreen).not.toHaveBeenCalled();
  });

  test('is hidden when the log is open', async () => {
    await renderScreen({ name: 'Log' });

    expect(hideSplashScreen).toHaveBeenCalled();
  });

  test('is hidden when nobody is signed in', async () => {
    const services = await createSignedInServices();
    await services.auth.signOut();

    await renderApp(services);

    expect(hideSplashScreen).toHaveBeenCalled();
  });

  test('is hidden when the log fails to open', async () => {
    await launchWithUnreadableStorage();

    expect(hideSplashScreen).toHaveBeenCalled();
  });
});

test('a log that failed to open is opened by Try again', async () => {
  await launchWithUnreadableStorage();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Log' })).toBeOnTheScreen();
});

/** Opens a screen whose subscription to the network state throws. */
async function crashWhileRendering() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = await renderScreen({ name: 'More' });
  const subscribe = jest.spyOn(services.networkMonitor, 'subscribe').mockImplementation(() => {
    throw new RangeError('Arranged failure');
  });
  fireEvent.press(screen.getByRole('button', { name: 'Feedback' }));
  await screen.findByText('Rinkreel took a fall');
  subscribe.mockRestore();
  return services;
}

test('reports an error in a screen', async () => {
  const { cloud } = await crashWhileRendering();

  await waitFor(() =>
    expect(cloud.calls).toContainEqual({
      name: 'reportCrash',
      request: expect.objectContaining({ errorName: 'RangeError' }),
    }),
  );
});

test('the recovery screen opens the app again', async () => {
  await crashWhileRendering();

  fireEvent.press(screen.getByRole('button', { name: 'Get back up' }));

  expect(await screen.findByRole('tab', { name: 'Log' })).toBeOnTheScreen();
});

test('stores an uncaught error before the default handler ends the process', async () => {
  const keysAtExit = [];
  const originalHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async () => keysAtExit.push(...(await keyValueStorage.getAllKeys())));
  const { keyValueStorage } = await renderScreen({ name: 'More' });

  ErrorUtils.getGlobalHandler()(new Error('Arranged failure'), true);

  await waitFor(() => expect(keysAtExit).toContainEqual(expect.stringMatching(/^crashReport/)));
  screen.unmount();
  ErrorUtils.setGlobalHandler(originalHandler);
});
