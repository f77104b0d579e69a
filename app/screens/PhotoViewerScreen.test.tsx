import { screen } from '@testing-library/react-native';

import { buildActivity, buildPhoto, TEST_ACTIVITY_ID } from '@/dev/testing/factories';
import { renderScreen } from '@/dev/testing/renderScreen';

test.each([
  { width: 5712, height: 4284, allowDownscaling: false },
  { width: 8160, height: 6120, allowDownscaling: true },
])('sets allowDownscaling to $allowDownscaling for $width x $height pixels', async ({ allowDownscaling, ...size }) => {
  const photo = buildPhoto(size);

  await renderScreen(
    { name: 'PhotoViewer', params: { mediaId: photo.id } },
    { records: { activities: [buildActivity({ id: TEST_ACTIVITY_ID })], media: [photo] } },
  );

  expect(await screen.findByLabelText('Photo')).toHaveProp('allowDownscaling', allowDownscaling);
});
