import { ReminderScheduler } from '../features/Reminders/ReminderScheduler';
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
      {account ? (
        <AccountProvider key={account.token} account={account}>
          <HistoryGate>
            <SignedInNavigator />
          </HistoryGate>
        </AccountProvider>
      ) : (
        <SignedOutNavigator />
      )}
      <ReminderScheduler />
      <ToastHost />
    </ErrorBoundary>
  );
}
