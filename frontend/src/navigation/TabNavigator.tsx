import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect } from 'react';

import { TabBar } from '../components/TabBar';
import { GuideScreen } from '../features/Guide/GuideScreen';
import { InsightsScreen } from '../features/Insights/InsightsScreen';
import { JournalScreen } from '../features/Journal/JournalScreen';
import { type TabParamList, useAppNavigation } from '../hooks/useAppNavigation';
import { useServices } from '../hooks/useRuntime';
import { ErrorBoundary } from './ErrorBoundary';
import { HomeTab } from './HomeTab';
import { PracticeTab } from './PracticeTab';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function renderTabScreen({ children }: { children: ReactElement }): ReactElement {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

function useHomeOnReminderTap(): void {
  const { pushService } = useServices();
  const navigation = useAppNavigation();
  useEffect(
    () =>
      pushService.subscribeToTaps(() => {
        navigation.popTo('Tabs', { screen: 'Home' });
      }),
    [navigation, pushService],
  );
}

export function TabNavigator() {
  useHomeOnReminderTap();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderTabScreen}
      tabBar={renderTabBar}
    >
      <Tab.Screen name="Home" component={HomeTab} />
      <Tab.Screen name="Practice" component={PracticeTab} />
      <Tab.Screen name="Journal" component={JournalScreen} />
      <Tab.Screen name="Guide" component={GuideScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} />
    </Tab.Navigator>
  );
}
