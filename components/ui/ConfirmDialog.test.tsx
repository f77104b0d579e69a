import { fireEvent, render, screen } from '@testing-library/react-native';

import { ConfirmDialog } from './ConfirmDialog';

function renderDialog(isBusy) {
  const onCancel = jest.fn();
  const texts = { title: 'Delete?', message: 'This cannot be undone.', confirmLabel: 'Delete' };
  render(<ConfirmDialog isVisible {...texts} isBusy={isBusy} onConfirm={jest.fn()} onCancel={onCancel} />);
  return onCancel;
}

describe.each(['Cancel', 'Close'])('%s', (name) => {
  test('cancels before the action runs', () => {
    const onCancel = renderDialog(false);

    fireEvent.press(screen.getByRole('button', { name }));

    expect(onCancel).toHaveBeenCalled();
  });

  test('does nothing while the action runs', () => {
    const onCancel = renderDialog(true);

    fireEvent.press(screen.getByRole('button', { name }));

    expect(onCancel).not.toHaveBeenCalled();
  });
});
