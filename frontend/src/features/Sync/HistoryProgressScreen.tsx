import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { RootScene } from '../../components/RootScene';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useDeviceState';
import { useRuntime } from '../../hooks/useRuntime';
import { useGuardedWrite } from '../../hooks/useSaveChange';

export function HistoryProgressScreen() {
  const account = useAccount();
  const { session } = useRuntime();
  const guardWrite = useGuardedWrite();
  const isOnline = useIsOnline();
  const { pulledRowCount, hasLastPassFailed } = useStore(account.sync.statusStore);
  const { height } = useWindowDimensions();
  const isStalled = !isOnline || hasLastPassFailed;

  return (
    <Screen
      background="hero"
      statusBarColor="background"
      hero={<RootScene hasSun height={height * 0.42} isGrowing={!isStalled} />}
      title="Setting up this phone"
      titleVariant="title"
      footer={
        isStalled && (
          <Button
            variant="secondary"
            label="Sign out"
            onPress={() => void guardWrite(session.signOut(account))}
          />
        )
      }
    >
      <Text color="textSecondary" role="status">
        {pulledRowCount === 0
          ? 'Bringing over anything you have written, so it is here offline too.'
          : `${pulledRowCount.toLocaleString('en-US')} items of your history so far.`}
      </Text>
      {!isOnline && <Notice variant="offline" message="This continues when you're back online." />}
      {isOnline && hasLastPassFailed && (
        <Notice
          variant="error"
          message="Couldn't reach Understory. It will keep trying."
          onAction={() => void account.sync.syncNow()}
        />
      )}
    </Screen>
  );
}
