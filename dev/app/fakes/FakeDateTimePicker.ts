import { createElement, type ReactElement } from 'react';

import type { DateTimePickerProps } from '../../../frontend/src/platform/DateTimePicker';

/**
 * A host element that tests find by its label and drive with the `change` and `dismiss` events.
 * It does not import react-native, so that createFakeServices also loads in plain Node.
 */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return createElement('DateTimePicker', props);
}
