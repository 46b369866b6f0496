import Mail from 'lucide-react-native/icons/mail';
import MailWarning from 'lucide-react-native/icons/mail-warning';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { NO_LETTER_MESSAGE } from '../../domain/letters';
import { useIsOnline } from '../../hooks/useDeviceState';
import { OFFLINE_AI_MESSAGE } from '../../hooks/useServerAction';
import { LetterNoticeCard } from './LetterNoticeCard';
import type { LastWeekLetter } from './useLastWeekLetter';

const CONTENT = {
  missing: {
    icon: Mail,
    title: NO_LETTER_MESSAGE,
    message: 'Letters arrive on Mondays. If you were active last week, ask for yours now.',
    actionLabel: "Get last week's letter",
  },
  noActivity: {
    icon: Mail,
    title: NO_LETTER_MESSAGE,
    message: 'Last week had no tasks, habits or entries to write about. Any one of them is enough.',
    actionLabel: 'Check again',
  },
  failed: {
    icon: MailWarning,
    title: "Couldn't write last week's letter.",
    message: 'Everything you did that week is saved.',
    actionLabel: 'Retry',
  },
};

interface LetterRequestCardProps extends Omit<LastWeekLetter, 'status'> {
  status: keyof typeof CONTENT;
}

export function LetterRequestCard(props: LetterRequestCardProps) {
  const { status, isRequesting, wasRequested, errorMessage, requestLetter } = props;
  const isOnline = useIsOnline();
  const { actionLabel, ...content } = CONTENT[status];
  useAnnouncement(wasRequested && !isRequesting ? `${content.title} ${content.message}` : null);

  return (
    <LetterNoticeCard {...content}>
      {errorMessage && <Notice variant="error" message={errorMessage} />}
      <Button
        label={actionLabel}
        variant="secondary"
        isLoading={isRequesting}
        isDisabled={!isOnline}
        onPress={requestLetter}
      />
      {!isOnline && (
        <Text variant="caption" color="textMuted" align="center">
          {OFFLINE_AI_MESSAGE}
        </Text>
      )}
    </LetterNoticeCard>
  );
}
