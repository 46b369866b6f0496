import { fireEvent, render, screen } from '@testing-library/react-native';

import { FakeDateTimePicker } from '../FakeDateTimePicker';

test('passes the date of a change event to onChange', () => {
  const onChange = jest.fn();
  render(
    <FakeDateTimePicker
      mode="date"
      value={new Date(2027, 2, 10)}
      accessibilityLabel="Target date"
      accentColor="#9F4C24"
      onChange={onChange}
      onDismiss={jest.fn()}
    />,
  );

  fireEvent(screen.getByLabelText('Target date'), 'change', new Date(2027, 3, 1));

  expect(onChange).toHaveBeenCalledWith(new Date(2027, 3, 1));
});
