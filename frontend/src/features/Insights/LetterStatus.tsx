import Feather from 'lucide-react-native/icons/feather';
import Lock from 'lucide-react-native/icons/lock';

import { Button } from '../../components/Button';
import { SupportCard } from '../../components/SupportCard';
import { TypingIndicator } from '../../components/TypingIndicator';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useDeviceState';
import { useIsSubscribed } from '../../hooks/useUser';
import { LetterNoticeCard } from './LetterNoticeCard';
import { LetterRequestCard } from './LetterRequestCard';
import { useLastWeekLetter } from './useLastWeekLetter';

function PendingLetterCard() {
  const isOnline = useIsOnline();

  return (
    <LetterNoticeCard
      icon={Feather}
      title="Wren is writing your letter"
      message={
        isOnline
          ? "You can leave this screen. It will be here when it's ready."
          : 'It will be here when you are back online.'
      }
    >
      {isOnline && <TypingIndicator />}
    </LetterNoticeCard>
  );
}

function LockedLettersCard({ onUnlock }: { onUnlock: () => void }) {
  return (
    <LetterNoticeCard
      icon={Lock}
      title="A letter every Monday"
      message="With a subscription, Wren writes to you about what changed each week."
    >
      <Button label="Unlock weekly letters" onPress={onUnlock} />
    </LetterNoticeCard>
  );
}

/** The state of last week's letter; renders nothing once a subscriber can read it. */
export function LetterStatus() {
  const navigation = useAppNavigation();
  const isSubscribed = useIsSubscribed();
  const { status, ...request } = useLastWeekLetter();
  useAnnouncement(request.wasRequested && status === 'ready' ? 'Your letter is ready.' : null);

  if (status === 'loading' || isSubscribed === undefined) return null;
  if (status === 'pending') return <PendingLetterCard />;
  if (status === 'flagged') {
    return (
      <SupportCard
        onOpenSupport={() => {
          navigation.navigate('Support');
        }}
      />
    );
  }
  if (!isSubscribed) {
    return (
      <LockedLettersCard
        onUnlock={() => {
          navigation.navigate('Paywall', { reason: 'letters' });
        }}
      />
    );
  }
  return status === 'ready' ? null : <LetterRequestCard status={status} {...request} />;
}
