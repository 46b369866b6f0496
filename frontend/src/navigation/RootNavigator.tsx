import { AppLockGate } from '../features/AppLock/AppLockGate';
import { ReminderScheduler } from '../features/Reminders/ReminderScheduler';
import { SupportView } from '../features/Support/SupportView';
import { HistoryGate } from '../features/Sync/HistoryGate';
import { AccountProvider } from '../hooks/useAccount';
import { useSessionState } from '../hooks/useSession';
import { ErrorBoundary } from './ErrorBoundary';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { ToastHost } from './ToastHost';

export function RootNavigator() {
  const { account } = useSessionState();

  return (
    <ErrorBoundary>
      <ToastHost>
        {account ? (
          <AccountProvider key={account.token} account={account}>
            <AppLockGate SupportView={SupportView}>
              <HistoryGate>
                <SignedInNavigator />
              </HistoryGate>
            </AppLockGate>
          </AccountProvider>
        ) : (
          <SignedOutNavigator />
        )}
      </ToastHost>
      <ReminderScheduler />
    </ErrorBoundary>
  );
}
