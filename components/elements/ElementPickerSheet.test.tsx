import { screen } from '@testing-library/react-native';

import { buildCustomElement } from '@/dev/testing/factories';
import { expectSegments, renderSelectedSegment } from '@/dev/testing/renderActivityDetails';
import { pressButton, typeText } from '@/dev/testing/reviewActions';

const backflip = buildCustomElement({ name: 'Backflip', code: '' });

test('opens on the detected category', async () => {
  await renderSelectedSegment({ source: 'auto', detectedKind: 'spin' });

  await pressButton('Element');

  expect(screen.getByRole('button', { name: 'Spins', selected: true })).toBeOnTheScreen();
});

test('builds a combination with a waltz jump by tapping', async () => {
  const services = await renderSelectedSegment();

  for (const name of ['Element', 'Build a combination', 'Waltz jump', 'Single toe loop', 'Use combination']) {
    await pressButton(name);
  }

  await expectSegments(services, [{ elementId: 'waltz-jump+1T' }]);
});

test('adds the searched text as a custom element and labels with it', async () => {
  await renderSelectedSegment();
  await pressButton('Element');
  typeText('Search elements', 'Raspberry twist');

  await pressButton('Add as a custom element');
  await pressButton('Add element');

  expect(await screen.findByRole('button', { name: /^Raspberry twist, / })).toBeOnTheScreen();
});

test.each(['Close', 'Back'])('asks before %s discards a typed custom element', async (buttonName) => {
  await renderSelectedSegment();
  await pressButton('Element');
  await pressButton('Add a custom element');
  typeText('Name', 'Raspberry twist');

  await pressButton(buttonName);
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Raspberry twist');
});

test('refuses a custom element with the name of a built-in one', async () => {
  await renderSelectedSegment();
  await pressButton('Element');
  await pressButton('Add a custom element');
  typeText('Name', ' sit  SPIN');

  await pressButton('Add element');

  expect(screen.getByText('There is already an element with this name.')).toBeOnTheScreen();
});

test('shows the new name of a custom element on its attempts', async () => {
  await renderSelectedSegment({ elementId: backflip.id }, { elements: [backflip] });
  await pressButton('Element');
  await pressButton('Edit Backflip');
  typeText('Name', 'Somersault');

  await pressButton('Save element');

  expect(await screen.findByRole('button', { name: /^Somersault, / })).toBeOnTheScreen();
});

test('keeps the label of an attempt whose custom element is deleted', async () => {
  await renderSelectedSegment({ elementId: backflip.id }, { elements: [backflip] });
  await pressButton('Element');
  await pressButton('Edit Backflip');

  await pressButton('Delete element');

  await screen.findByLabelText('Search elements');
  expect(screen.queryByRole('button', { name: 'Edit Backflip' })).toBeNull();
  expect(screen.getByRole('button', { name: /^Backflip, / })).toBeOnTheScreen();
});

test('restores a deleted custom element that is added again', async () => {
  const services = await renderSelectedSegment({}, { elements: [{ ...backflip, isArchived: true }] });
  await pressButton('Element');
  await pressButton('Add a custom element');
  typeText('Name', 'back flip');

  await pressButton('Add element');

  await expectSegments(services, [{ elementId: backflip.id }]);
});
