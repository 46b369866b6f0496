import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';

import { Tile } from '../../components/Tile';
import { NO_LETTER_MESSAGE } from '../../domain/letters';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLatestRow } from '../../hooks/useRows';
import { useIsSubscribed } from '../../hooks/useUser';
import { useHasActivityThisWeek } from './useHasActivityThisWeek';

function FirstLetterTile() {
  const navigation = useAppNavigation();
  const hasActivity = useHasActivityThisWeek();

  return (
    <Tile
      icon={Mail}
      title="Weekly letter"
      message={hasActivity ? 'Your first one comes on Monday.' : NO_LETTER_MESSAGE}
      onPress={() => {
        navigation.navigate('Insights');
      }}
    />
  );
}

export function LetterTile() {
  const navigation = useAppNavigation();
  const letter = useLatestRow('weeklyLetter', 'ready');
  const isSubscribed = useIsSubscribed();

  if (letter === undefined || isSubscribed === undefined) return null;
  if (letter) {
    return (
      <Tile
        icon={MailOpen}
        title="Your letter"
        message={letter.title ?? ''}
        onPress={() => {
          navigation.navigate('Letter', { letterId: letter.id });
        }}
      />
    );
  }
  if (isSubscribed) return <FirstLetterTile />;
  return (
    <Tile
      icon={Lock}
      title="Weekly letter"
      message="Every Monday, with a subscription."
      onPress={() => {
        navigation.navigate('Paywall', { reason: 'letters' });
      }}
    />
  );
}
