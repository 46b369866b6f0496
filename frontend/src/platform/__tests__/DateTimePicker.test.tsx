import NativeDateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker, type DateTimePickerProps } from '../DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date('2027-03-10T09:30:00');
const openDialog = jest.mocked(DateTimePickerAndroid.open);
const isAndroid = Platform.OS === 'android';

function buildProps(): DateTimePickerProps {
  return {
    mode: 'time',
    value: new Date('2027-03-10T08:00:00'),
    accessibilityLabel: 'Reminder time',
    accentColor: '#9F4C24',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
  };
}

function selectDate(date: Date): void {
  const nativePicker = isAndroid ? openDialog : jest.mocked(NativeDateTimePicker);
  nativePicker.mock.lastCall?.[0].onValueChange?.({} as DateTimePickerChangeEvent, date);
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('reports a selection to the latest onChange', () => {
  const latestProps = buildProps();
  render(<DateTimePicker {...buildProps()} />);
  screen.rerender(<DateTimePicker {...latestProps} />);

  selectDate(SELECTED_DATE);

  expect(latestProps.onChange).toHaveBeenCalledWith(SELECTED_DATE);
});

test('dismisses after a selection on Android only', () => {
  const props = buildProps();
  render(<DateTimePicker {...props} />);

  selectDate(SELECTED_DATE);

  expect(props.onDismiss).toHaveBeenCalledTimes(Number(isAndroid));
});

test('opens one dialog across renders on Android, and none on iOS', () => {
  render(<DateTimePicker {...buildProps()} />);

  screen.rerender(<DateTimePicker {...buildProps()} />);

  expect(openDialog).toHaveBeenCalledTimes(Number(isAndroid));
});

test('closes the dialog on unmount on Android only', () => {
  render(<DateTimePicker {...buildProps()} />);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledTimes(Number(isAndroid));
});
