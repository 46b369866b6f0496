import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TextLink } from '../../components/TextLink';

interface LockScreenProps {
  onUnlock: () => void;
  onOpenSupport: () => void;
}

export function LockScreen({ onUnlock, onOpenSupport }: LockScreenProps) {
  return (
    <Screen
      footer={
        <>
          <Button icon={LockKeyholeOpen} label="Unlock" onPress={onUnlock} />
          <TextLink label="Get support" variant="caption" color="text" onPress={onOpenSupport} />
        </>
      }
    >
      <EmptyState
        title="Understory is locked"
        message="Use your face, fingerprint or passcode to pick up where you were."
      />
    </Screen>
  );
}
