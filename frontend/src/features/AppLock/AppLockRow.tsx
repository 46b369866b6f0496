import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import { SwitchRow } from '../../components/SwitchRow';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useRuntime';
import { useGuardedWrite } from '../../hooks/useSaveChange';
import { useSetting } from '../../hooks/useStoredValue';
import { useToast } from '../../hooks/useToast';
import { APP_LOCK_KEY, useAppLock } from './useAppLock';

function useAppLockSetting() {
  const account = useAccount();
  const appLock = useAppLock();
  const { deviceAuthenticator } = useServices();
  const guardWrite = useGuardedWrite();
  const showToast = useToast();

  async function setEnabled(isEnabled: boolean): Promise<void> {
    if (isEnabled && !(await deviceAuthenticator.isAvailable())) {
      showToast("Set a passcode in your phone's settings first.");
      return;
    }
    if (await appLock.authenticate(isEnabled ? 'Turn on app lock' : 'Turn off app lock')) {
      await guardWrite(account.saveSetting(APP_LOCK_KEY.name, isEnabled ? true : null));
    }
  }

  return { isEnabled: useSetting(APP_LOCK_KEY) === true, setEnabled };
}

export function AppLockRow() {
  const { isEnabled, setEnabled } = useAppLockSetting();

  return (
    <SwitchRow
      icon={LockKeyhole}
      title="App lock"
      subtitle="Face, fingerprint or passcode"
      isOn={isEnabled}
      onChange={(isOn) => void setEnabled(isOn)}
    />
  );
}
