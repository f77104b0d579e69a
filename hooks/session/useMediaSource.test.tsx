import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { TEST_MEDIA_ID } from '@/dev/testing/factories';
import { openSmallLog, setOnline } from '@/dev/testing/memory/testSession';
import { createTestServices } from '@/dev/testing/testServices';
import { ServicesContext } from '@/hooks/useServices';

import { useMediaSource } from './useMediaSource';
import { SessionContext } from './useSession';

async function renderCloudClip({ isOnline }: { isOnline: boolean }) {
  const { session, device } = await openSmallLog({ isOnline });
  const services = createTestServices(device);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>
      <SessionContext value={session}>{children}</SessionContext>
    </ServicesContext>
  );
  const { result } = renderHook(() => useMediaSource(TEST_MEDIA_ID), { wrapper });
  await waitFor(() => expect(result.current.state).not.toBe('loading'));
  return { result, device };
}

test('a cloud clip is unavailable offline', async () => {
  const { result } = await renderCloudClip({ isOnline: false });

  expect(result.current).toMatchObject({ state: 'unavailable', code: 'offline' });
});

test('a cloud clip becomes ready when the connection returns', async () => {
  const { result, device } = await renderCloudClip({ isOnline: false });

  await act(() => setOnline(device, true));

  await waitFor(() => expect(result.current).toMatchObject({ state: 'ready', isLocal: false }));
});

test('a streaming clip keeps its URL when the connection drops', async () => {
  const { result, device } = await renderCloudClip({ isOnline: true });

  await act(() => setOnline(device, false));

  expect(result.current.state).toBe('ready');
});

test('reload gets the renewed URL', async () => {
  const { result, device } = await renderCloudClip({ isOnline: true });
  jest.spyOn(device.cloud.mediaStore, 'getUrl').mockResolvedValue('https://objects.invalid/renewed');

  act(() => result.current.reload());

  await waitFor(() => expect(result.current).toMatchObject({ uri: 'https://objects.invalid/renewed' }));
});
