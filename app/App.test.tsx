import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@/dev/testing/renderScreen';

afterEach(() => jest.restoreAllMocks());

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
