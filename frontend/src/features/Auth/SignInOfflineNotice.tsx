import { Notice } from '../../components/Notice';
import { useIsOnline } from '../../hooks/useDeviceState';

export function SignInOfflineNotice() {
  if (useIsOnline()) return null;
  return <Notice variant="offline" message="You're offline. Connect to sign in." />;
}
