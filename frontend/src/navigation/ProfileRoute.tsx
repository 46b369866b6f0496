import { AppLockRow } from '../features/AppLock/AppLockRow';
import { ProfileScreen } from '../features/Profile/ProfileScreen';

export function ProfileRoute() {
  return <ProfileScreen appLockRow={<AppLockRow />} />;
}
