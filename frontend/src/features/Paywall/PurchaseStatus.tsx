import { Notice } from '../../components/Notice';
import { useIsOnline } from '../../hooks/useDeviceState';
import { PURCHASE_NOTICES, type PurchaseNotice } from './paywallContent';

export function PurchaseStatus({ notice }: { notice: PurchaseNotice | null }) {
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <Notice variant="offline" message="You're offline. Connect to subscribe or restore." />;
  }
  return notice && <Notice {...PURCHASE_NOTICES[notice]} />;
}
