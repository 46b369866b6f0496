import type { Row } from '../api/types';
import { useAccount } from './useAccount';
import { useDeviceState } from './useDeviceState';
import { useRow } from './useRows';

/** The signed-in member; undefined while it loads. */
export function useUser(): Row<'user'> | undefined {
  return useRow('user', useAccount().userId, (user) => user ?? undefined);
}

/**
 * Whether the server's last word was an active subscription that has not run out since; undefined
 * while it loads.
 */
export function useIsSubscribed(): boolean | undefined {
  const expiresAt = useRow('user', useAccount().userId, (user) =>
    user?.subscriptionStatus === 'active' ? user.subscriptionExpiresAt : null,
  );
  return useDeviceState(({ now }) =>
    expiresAt === undefined ? undefined : expiresAt !== null && now.toISOString() < expiresAt,
  );
}
