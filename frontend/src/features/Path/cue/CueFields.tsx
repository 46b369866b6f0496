import Bell from 'lucide-react-native/icons/bell';

import { ChoiceChips, type ChoiceOption } from '../../../components/ChoiceChips';
import { DateTimeRow } from '../../../components/DateTimeRow';
import { LimitedTextField } from '../../../components/LimitedTextField';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatClockTime } from '../../../domain/dateFormat';
import { type CueChoice, type CueValues, validateCue } from '../../../domain/taskCue';
import { MAX_LENGTHS } from '../../../domain/text';
import { useReminderPermission } from '../../../hooks/useReminderPermission';
import { useServices } from '../../../hooks/useRuntime';
import { NOTIFICATIONS_OFF_MESSAGE } from './useSaveCue';

export const CUE_QUESTION = 'When will you do it?';

const OPTIONS: ChoiceOption<CueChoice>[] = [
  { value: 'after breakfast', label: 'After breakfast' },
  { value: 'after lunch', label: 'After lunch' },
  { value: 'after dinner', label: 'After dinner' },
  { value: 'before bed', label: 'Before bed' },
  { value: 'custom', label: 'My own words' },
  { value: 'none', label: 'No set time' },
];

const DEFAULT_REMINDER_TIMES: Record<CueChoice, string> = {
  'after breakfast': '08:30',
  'after lunch': '13:00',
  'after dinner': '19:30',
  'before bed': '21:30',
  custom: '09:00',
  none: '09:00',
};

interface CueFieldsProps {
  values: CueValues;
  onChange: (changes: Partial<CueValues>) => void;
}

export function CueFields({ values, onChange }: CueFieldsProps) {
  const { config, DateTimePicker } = useServices();
  const { permission, openSettings } = useReminderPermission();

  return (
    <Stack gap="lg">
      <ChoiceChips
        label={CUE_QUESTION}
        options={OPTIONS}
        value={values.choice}
        onChange={(choice) => {
          onChange({ choice });
        }}
      />
      {values.choice === 'custom' && (
        <LimitedTextField
          label="Your moment"
          placeholder="when the kids are asleep"
          autoCapitalize="none"
          autoFocus={values.customCue === ''}
          limit={MAX_LENGTHS.cue}
          value={values.customCue}
          error={validateCue(values)}
          onChangeText={(customCue) => {
            onChange({ customCue });
          }}
        />
      )}
      <Stack gap="sm">
        <DateTimeRow
          Picker={DateTimePicker}
          mode="time"
          label="Daily reminder"
          icon={Bell}
          value={values.reminderTime}
          defaultValue={DEFAULT_REMINDER_TIMES[values.choice]}
          formatValue={(time) => formatClockTime(time, config.uses24HourClock)}
          onChange={(reminderTime) => {
            onChange({ reminderTime });
          }}
        />
        <Text variant="caption" color="textMuted">
          It stays quiet once the day&apos;s task is done.
        </Text>
      </Stack>
      {values.reminderTime !== null && permission === 'denied' && (
        <Notice
          message={NOTIFICATIONS_OFF_MESSAGE}
          actionLabel="Settings"
          onAction={openSettings}
        />
      )}
    </Stack>
  );
}
