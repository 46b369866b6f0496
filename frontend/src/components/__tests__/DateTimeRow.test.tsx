import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';

import { FakeDateTimePicker } from '../../../../dev/app/fakes/FakeDateTimePicker';
import { DateTimeRow } from '../DateTimeRow';

function ReminderRow({ initialValue }: { initialValue: string | null }) {
  const [value, setValue] = useState(initialValue);
  return (
    <DateTimeRow
      Picker={FakeDateTimePicker}
      mode="time"
      label="Reminder"
      icon={Bell}
      value={value}
      defaultValue="08:00"
      formatValue={String}
      onChange={setValue}
    />
  );
}

test('opening the picker stores the default value', async () => {
  render(<ReminderRow initialValue={null} />);

  await userEvent.press(screen.getByRole('button', { name: 'Reminder, Off' }));

  expect(screen.getByRole('button', { name: 'Reminder, 08:00' })).toBeExpanded();
});

test('a confirmed dialog keeps the chosen time', async () => {
  render(<ReminderRow initialValue={null} />);
  await userEvent.press(screen.getByRole('button', { name: 'Reminder, Off' }));

  fireEvent(screen.getByLabelText('Choose a time'), 'change', new Date(2027, 2, 10, 18, 30));
  fireEvent(screen.getByLabelText('Choose a time'), 'dismiss');

  expect(screen.getByRole('button', { name: 'Reminder, 18:30' })).toBeCollapsed();
});

test.each([
  [null, 'Reminder, Off'],
  ['07:15', 'Reminder, 07:15'],
])('a cancelled dialog restores the value %s', async (initialValue, name) => {
  render(<ReminderRow initialValue={initialValue} />);
  await userEvent.press(screen.getByRole('button', { name }));

  fireEvent(screen.getByLabelText('Choose a time'), 'dismiss');

  expect(screen.getByRole('button', { name })).toBeCollapsed();
});

test('the remove button clears the value', async () => {
  render(<ReminderRow initialValue="07:15" />);

  await userEvent.press(screen.getByRole('button', { name: 'Remove reminder' }));

  expect(screen.getByRole('button', { name: 'Reminder, Off' })).toBeOnTheScreen();
});
