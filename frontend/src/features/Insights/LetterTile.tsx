import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';

import { Tile } from '../../components/Tile';
import { NO_LETTER_MESSAGE } from '../../domain/letters';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLatestRow } from '../../hooks/useRows';
import { useIsSubscribed } from '../../hooks/useUser';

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
  return (
    <Tile
      icon={isSubscribed ? Mail : Lock}
      title="Weekly letter"
      message={isSubscribed ? NO_LETTER_MESSAGE : 'Every Monday, with a subscription.'}
      onPress={() => {
        if (isSubscribed) navigation.navigate('Insights');
        else navigation.navigate('Paywall', { reason: 'letters' });
      }}
    />
  );
}
