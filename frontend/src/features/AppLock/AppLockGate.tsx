import type { ComponentType, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ConcealmentContext } from '../../components/ConcealmentContext';
import { RootEmblem } from '../../components/RootEmblem';
import { createStyles } from '../../design/createStyles';
import { useSetting } from '../../hooks/useStoredValue';
import { LockOverlay } from './LockOverlay';
import { APP_LOCK_KEY, AppLockContext, useRunningAppLock } from './useAppLock';

type AppLockGateProps = PropsWithChildren<{
  /** Stays reachable while the app is locked. */
  SupportView: ComponentType<{ onBack: () => void }>;
}>;

/** Hides children while the app is locked or inactive. They stay mounted, with all their state. */
export function AppLockGate(props: AppLockGateProps) {
  const setting = useSetting(APP_LOCK_KEY);
  if (setting === undefined) return null;
  return <LoadedGate {...props} isEnabled={setting === true} />;
}

function LoadedGate({
  isEnabled,
  SupportView,
  children,
}: AppLockGateProps & { isEnabled: boolean }) {
  const styles = useStyles();
  const appLock = useRunningAppLock(isEnabled);
  const { isLocked, isInactive } = useStore(appLock.store);
  const isConcealed = isLocked || isInactive;

  return (
    <AppLockContext value={appLock}>
      <ConcealmentContext value={isConcealed}>
        {/* Not `display: none`, which destroys native views and their scroll positions. */}
        <View
          collapsable={false}
          aria-hidden={isConcealed}
          style={[styles.content, isConcealed && styles.concealed]}
        >
          {children}
        </View>
      </ConcealmentContext>
      {isConcealed && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.cover]}>
          <RootEmblem size={160} />
        </View>
      )}
      {isLocked && <LockOverlay SupportView={SupportView} onUnlock={appLock.promptToUnlock} />}
    </AppLockContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flex: 1 },
  concealed: { opacity: 0, pointerEvents: 'none' },
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
}));
