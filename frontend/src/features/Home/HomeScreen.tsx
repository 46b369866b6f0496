import UserRound from 'lucide-react-native/icons/user-round';
import type { PropsWithChildren, ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { formatLongDate } from '../../domain/dateFormat';
import { getGreeting } from '../../domain/greeting';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDeviceState, useIsOnline, useToday } from '../../hooks/useDeviceState';
import { useLatestRow } from '../../hooks/useRows';

type HomeScreenProps = PropsWithChildren<{
  /** The only content until the member has a report. */
  assessmentCard: ReactNode;
  tiles: ReactNode;
}>;

export function HomeScreen({ assessmentCard, tiles, children }: HomeScreenProps) {
  const navigation = useAppNavigation();
  const today = useToday();
  const isOnline = useIsOnline();
  const greeting = useDeviceState(({ now }) => getGreeting(now.getHours()));
  const report = useLatestRow('report');

  return (
    <Screen
      overline={formatLongDate(today, today)}
      title={greeting}
      gap="xl"
      titleTrailing={
        <IconButton
          icon={UserRound}
          label="Profile"
          onPress={() => {
            navigation.navigate('Profile');
          }}
        />
      }
      banner={!isOnline && <OfflineBanner />}
    >
      {report === undefined && <Skeleton heights={[300, 120, 110]} />}
      {report === null && assessmentCard}
      {report && children}
      {report && (
        <Row align="stretch" isWrapping>
          {tiles}
        </Row>
      )}
    </Screen>
  );
}
