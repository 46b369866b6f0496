import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ComponentType, type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  accessibilityLabel: string;
  accentColor: string;
  onChange: (date: Date) => void;
  onDismiss: () => void;
}

/**
 * A picker that is open while it is mounted. Unmount it in onDismiss, never in onChange.
 *
 * Android shows a dialog: OK calls onChange and then onDismiss, and Cancel calls only onDismiss.
 * iOS shows an inline spinner that calls onChange on each turn and never calls onDismiss, so the
 * control that mounts the picker must also be able to unmount it. The spinner does not report its
 * initial value: store that value when mounting it.
 */
export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;

// The library's Android component reopens the dialog whenever a callback prop changes identity,
// which discards the member's selection. The imperative API opens it once per mount.
function DialogPicker(props: DateTimePickerProps): null {
  const { mode, value, minimumDate } = props;
  const dismissDialog = useEffectEvent(() => {
    props.onDismiss();
  });
  const confirmDate = useEffectEvent((date: Date) => {
    props.onChange(date);
    props.onDismiss();
  });
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      onValueChange: (_event, date) => {
        confirmDate(date);
      },
      onDismiss: () => {
        dismissDialog();
      },
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function SpinnerPicker(props: DateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      display="spinner"
      mode={props.mode}
      value={props.value}
      minimumDate={props.minimumDate}
      accessibilityLabel={props.accessibilityLabel}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => {
        props.onChange(date);
      }}
    />
  );
}

export const DateTimePicker: DateTimePickerComponent =
  Platform.OS === 'android' ? DialogPicker : SpinnerPicker;
