import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, type AppStateStatus } from 'react-native';

import { buildActivity, buildSkater, TEST_SKATER_ID } from '@/dev/testing/factories';
import type { MemoryCamera } from '@/dev/testing/memoryCamera';
import { createRecordedVideo, RECORDED_VIDEO_DURATION_MS } from '@/dev/testing/recordedVideo';
import { renderApp, renderScreen, type RenderOptions } from '@/dev/testing/renderScreen';
import type { TestServices } from '@/dev/testing/testServices';
import { FREE_QUOTA_BYTES } from '@/domain/limits';
import type { RootParamList } from '@/lib/navigation/routes';

// MemoryCamera rejects the request for a texture, so these tests run on the fallback without tracking.
jest.mock('expo-gl', () => {
  const { Component } = jest.requireActual('react');
  class GLView extends Component {
    componentDidMount() {
      this.props.onContextCreate({});
    }
    render() {
      return null;
    }
  }
  return { GLView };
});

const VIDEO_BYTES = createRecordedVideo();
const TRACKING_OFF_TEXT = 'Tracking is off. Recording still works.';
const SKATERS = [buildSkater({ id: TEST_SKATER_ID }), buildSkater({ id: 'skater-2', name: 'Mia' })];

const appStateListeners = new Set<(status: AppStateStatus) => void>();

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});
afterEach(() => jest.useRealTimers());

interface CameraOptions extends RenderOptions {
  camera?: Partial<MemoryCamera>;
  params?: RootParamList['Record'];
}

function renderCamera({ camera, params, ...options }: CameraOptions = {}): Promise<TestServices> {
  const prepare = (services: TestServices) => void Object.assign(services.camera, { videoBytes: VIDEO_BYTES }, camera);
  return renderScreen({ name: 'Record', params }, { ...options, prepare });
}

async function renderReadyCamera(options?: CameraOptions): Promise<TestServices> {
  const services = await renderCamera(options);
  await screen.findByText(TRACKING_OFF_TEXT);
  return services;
}

async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

function setAppState(status: AppStateStatus): Promise<void> {
  return act(async () => appStateListeners.forEach((listener) => listener(status)));
}

async function startRecording(): Promise<void> {
  await pressButton('Start recording');
  await screen.findByRole('button', { name: 'Stop recording' });
  jest.setSystemTime(Date.now() + RECORDED_VIDEO_DURATION_MS);
}

async function recordClip(): Promise<void> {
  await startRecording();
  await pressButton('Stop recording');
  await screen.findByRole('button', { name: 'Replay last clip' });
}

function waitForOneVideo({ cloud }: TestServices): Promise<void> {
  return waitFor(() => expect(cloud.listRecords('media')).toHaveLength(1));
}

describe('permissions', () => {
  test('explains the permissions, then opens the camera when they are granted', async () => {
    await renderCamera({ camera: { permission: 'undetermined' } });

    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
  });

  test('offers to ask again after a denial', async () => {
    await renderCamera({ camera: { permission: 'undetermined', requestedPermission: 'denied' } });

    await pressButton('Continue');

    expect(await screen.findByRole('button', { name: 'Allow access' })).toBeOnTheScreen();
  });

  test('opens Settings when the permission is blocked', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderCamera({ camera: { permission: 'blocked' } });

    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalled();
  });

  test('opens the camera on return from Settings', async () => {
    const { camera } = await renderCamera({ camera: { permission: 'blocked' } });
    await screen.findByText('Open Settings');

    camera.permission = 'granted';
    await setAppState('active');

    expect(await screen.findByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
  });
});

test('starts a camera that failed when Retry is pressed', async () => {
  const { camera } = await renderCamera({ camera: { canOpen: false } });
  await screen.findByText("The camera didn't start");

  camera.canOpen = true;
  await pressButton('Retry');

  expect(await screen.findByText(TRACKING_OFF_TEXT)).toBeOnTheScreen();
});

test('records and uploads a clip while tracking is off', async () => {
  const { cloud } = await renderReadyCamera();

  await recordClip();

  await waitFor(() => expect(cloud.listRecords('media')).toMatchObject([{ uploadState: 'uploaded' }]));
});

test('keeps the screen awake until the camera closes', async () => {
  const { keepAwakeTags } = await renderReadyCamera();
  expect(keepAwakeTags.has('camera')).toBe(true);

  await pressButton('Close camera');

  expect(keepAwakeTags.has('camera')).toBe(false);
});

test('saves the clip before closing during a recording', async () => {
  const services = await renderReadyCamera();
  await startRecording();

  await pressButton('Close camera');

  await waitForOneVideo(services);
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Close camera' })).toBeNull());
});

test('saves the clip when the app goes to the background', async () => {
  const services = await renderReadyCamera();
  await startRecording();

  await setAppState('background');

  await waitForOneVideo(services);
});

test('says on return from the background that the recording has stopped', async () => {
  await renderReadyCamera();
  await startRecording();

  await setAppState('background');
  await setAppState('active');

  expect(await screen.findByText('Recording was interrupted. Your clip is saved.')).toBeOnTheScreen();
});

test('continues to record while a system alert makes the app inactive', async () => {
  const { camera } = await renderReadyCamera();
  await startRecording();

  await setAppState('inactive');

  expect(camera.isRecording).toBe(true);
});

test('counts the marks on the Mark button', async () => {
  await renderReadyCamera();
  await startRecording();

  await pressButton('Mark');

  expect(screen.getByRole('button', { name: 'Mark, 1 so far' })).toBeOnTheScreen();
});

test('releases the camera for the instant replay', async () => {
  const { camera } = await renderReadyCamera();
  await recordClip();

  await pressButton('Replay last clip');

  expect(camera.props).toBeNull();
});

test('saves the next clip for the skater chosen on the camera', async () => {
  const { cloud } = await renderReadyCamera({ records: { skaterProfiles: SKATERS } });

  await pressButton(/Switch skater/);
  await act(async () => fireEvent.press(await screen.findByText('Mia')));
  await recordClip();

  await waitFor(() => expect(cloud.listRecords('activities')).toMatchObject([{ skaterId: 'skater-2' }]));
});

test('adds the clip to the activity that opened the camera, whichever skater is selected', async () => {
  const activity = buildActivity({ skaterId: 'skater-2' });
  const records = { skaterProfiles: SKATERS, activities: [activity] };
  const { cloud } = await renderReadyCamera({ records, params: { activityId: activity.id } });

  await recordClip();

  await waitFor(() => expect(cloud.listRecords('media')).toMatchObject([{ activityId: activity.id }]));
});

test('switches to 720p with storage saver, which fits more minutes', async () => {
  const { camera } = await renderReadyCamera();
  expect(screen.getByText('13 min left')).toBeOnTheScreen();

  await pressButton('Storage saver');

  expect(screen.getByText('32 min left')).toBeOnTheScreen();
  await waitFor(() => expect(camera.props?.profile).toEqual({ resolution: '720p', videoBitsPerSecond: 2_000_000 }));
});

test('passes the 2× zoom to the camera', async () => {
  const { camera } = await renderReadyCamera();

  await pressButton('2× zoom');

  expect(camera.props?.zoom).toBe(2);
});

test('says that clips stay on the phone when the cloud is full', async () => {
  await renderReadyCamera({ account: { usedBytes: FREE_QUOTA_BYTES } });

  expect(screen.getByText('Full · saves on phone')).toBeOnTheScreen();
});

test('keeps an unsaved clip for Retry while the user frees up space', async () => {
  const services = await renderReadyCamera();
  const moveIn = jest.spyOn(services.fileStore, 'moveIn').mockRejectedValue(new Error('ENOSPC'));
  await startRecording();
  await pressButton('Stop recording');

  await pressButton('Free up space');
  moveIn.mockRestore();
  await pressButton('Back');
  await pressButton('Retry');

  await waitForOneVideo(services);
});

test('recovers at the next launch a clip whose save failed', async () => {
  const services = await renderReadyCamera();
  const moveIn = jest.spyOn(services.fileStore, 'moveIn').mockRejectedValue(new Error('ENOSPC'));
  await startRecording();
  await pressButton('Stop recording');
  await screen.findByText("Your clip isn't saved yet");
  screen.unmount();

  moveIn.mockRestore();
  await renderApp(services);

  expect(await screen.findByText('Recovered 1 clip from last time.')).toBeOnTheScreen();
});
