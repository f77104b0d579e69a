import { fireEvent, render, screen } from '@testing-library/react-native';

import { Calendar } from './Calendar';

function getButton(name) {
  return screen.getByRole('button', { name });
}

test('selects a day of the previous month', () => {
  const onChange = jest.fn();
  render(<Calendar value="2027-01-10" minDate="2026-12-31" onChange={onChange} />);

  fireEvent.press(getButton('Previous month'));
  fireEvent.press(getButton('Thursday, December 31, 2026'));

  expect(onChange).toHaveBeenCalledWith('2026-12-31');
});

test.each(['Previous month', 'Monday, January 4, 2027', 'Monday, January 11, 2027', 'Next month'])(
  'disables "%s", which is outside the range',
  (name) => {
    render(<Calendar value="2027-01-10" minDate="2027-01-05" maxDate="2027-01-10" onChange={jest.fn()} />);

    expect(getButton(name)).toBeDisabled();
  },
);
