import { useEffect, useState } from 'react';

import { AccountProvider } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useRuntime';
import { useSessionState } from '../../hooks/useSession';
import { createReminderWriter, type ReplaceReminders } from './reminderWriter';
import { useReminderSources } from './useReminderSources';

/** Keeps the device's reminders current. Unmounting leaves them pending, as closing the app must. */
export function ReminderScheduler() {
  const services = useServices();
  const { account } = useSessionState();
  const [replaceReminders] = useState(() => createReminderWriter(services));

  useEffect(() => {
    if (!account) replaceReminders([]);
  }, [account, replaceReminders]);

  if (!account) return null;
  return (
    <AccountProvider key={account.token} account={account}>
      <AccountReminders replaceReminders={replaceReminders} />
    </AccountProvider>
  );
}

function AccountReminders({ replaceReminders }: { replaceReminders: ReplaceReminders }) {
  const { appLifecycle } = useServices();
  const sources = useReminderSources();

  useEffect(() => {
    if (!sources) return;
    replaceReminders(sources);
    return appLifecycle.subscribe((state) => {
      if (state === 'active') replaceReminders(sources);
    });
  }, [appLifecycle, replaceReminders, sources]);

  return null;
}
