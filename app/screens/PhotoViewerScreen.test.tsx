import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildActivity, buildPhoto, TEST_ACTIVITY_ID } from '@/dev/testing/factories';
import { renderScreen } from '@/dev/testing/renderScreen';
import { tapAt } from '@/dev/testing/reviewActions';
import type { Media } from '@/domain/records/log';

/** Resolves to the photo's element, which has not loaded yet. */
async function renderPhoto(overrides: Partial<Media> = {}) {
  const photo = buildPhoto(overrides);
  await renderScreen(
    { name: 'PhotoViewer', params: { mediaId: photo.id } },
    { records: { activities: [buildActivity({ id: TEST_ACTIVITY_ID })], media: [photo] } },
  );
  return screen.findByLabelText('Photo');
}

test.each([
  { width: 5712, height: 4284, allowDownscaling: false },
  { width: 8160, height: 6120, allowDownscaling: true },
])('sets allowDownscaling to $allowDownscaling for $width x $height pixels', async ({ allowDownscaling, ...size }) => {
  expect(await renderPhoto(size)).toHaveProp('allowDownscaling', allowDownscaling);
});

test('hides the header after a tap on the photo', async () => {
  const photo = await renderPhoto();
  await act(async () => fireEvent(photo, 'load', { nativeEvent: {} }));

  await tapAt('viewerTap', { x: 100, y: 300 });

  expect(screen.queryByLabelText('Close')).toBeNull();
});

test('keeps the header after a tap during loading, since an error would cover the photo', async () => {
  await renderPhoto();

  await tapAt('viewerTap', { x: 100, y: 300 });

  expect(screen.getByLabelText('Close')).toBeOnTheScreen();
});
