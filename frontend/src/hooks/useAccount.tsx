import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, use } from 'react';

import type { Account } from '../store/account';

const AccountContext = createContext<Account | null>(null);

export function AccountProvider({ account, children }: PropsWithChildren<{ account: Account }>) {
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountProvider');
  return account;
}
