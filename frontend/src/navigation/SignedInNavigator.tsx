import { NavigationContainer } from '@react-navigation/native';

import { useNavigationTheme } from '../design/useNavigationTheme';
import { AssessmentIntroScreen } from '../features/Assessment/AssessmentIntroScreen';
import { GeneratingScreen } from '../features/Assessment/GeneratingScreen';
import { QuestionScreen } from '../features/Assessment/QuestionScreen';
import { ReportWatcher } from '../features/Assessment/ReportWatcher';
import { useLaunchRoute } from '../features/Assessment/useLaunchRoute';
import { ConsentSheet } from '../features/Consent/ConsentSheet';
import { ContentReportScreen } from '../features/ContentReport/ContentReportScreen';
import { GoalScreen } from '../features/Goals/GoalScreen';
import { LetterScreen } from '../features/Insights/LetterScreen';
import { JournalEntryScreen } from '../features/Journal/JournalEntryScreen';
import { LegalScreen } from '../features/Legal/LegalScreen';
import { PathReviewScreen } from '../features/Path/PathReviewScreen';
import { PathStartScreen } from '../features/Path/PathStartScreen';
import { TaskDetailScreen } from '../features/Path/TaskDetailScreen';
import { PaywallScreen } from '../features/Paywall/PaywallScreen';
import { DeleteAccountScreen } from '../features/Profile/DeleteAccountScreen';
import { PastReportsScreen } from '../features/Report/PastReportsScreen';
import { ReportComparisonScreen } from '../features/Report/ReportComparisonScreen';
import { ReportScreen } from '../features/Report/ReportScreen';
import { SupportScreen } from '../features/Support/SupportScreen';
import { UnsyncedChangesScreen } from '../features/Sync/UnsyncedChangesScreen';
import { ProfileRoute } from './ProfileRoute';
import { renderStackScreen, Stack, STACK_OPTIONS, useCoverOptions } from './stack';
import { TabNavigator } from './TabNavigator';

export function SignedInNavigator() {
  const theme = useNavigationTheme();
  const coverOptions = useCoverOptions();
  const launchRoute = useLaunchRoute();
  if (launchRoute === undefined) return null;

  const routes = [{ name: 'Tabs' }, ...(launchRoute ? [{ name: launchRoute }] : [])];
  return (
    <NavigationContainer theme={theme} initialState={{ routes }}>
      <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={renderStackScreen}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="AssessmentIntro"
          component={AssessmentIntroScreen}
          options={coverOptions}
        />
        <Stack.Screen name="Question" component={QuestionScreen} />
        <Stack.Screen name="Generating" component={GeneratingScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="ReportComparison" component={ReportComparisonScreen} />
        <Stack.Screen name="PastReports" component={PastReportsScreen} />
        <Stack.Screen name="PathStart" component={PathStartScreen} />
        <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
        <Stack.Screen name="PathReview" component={PathReviewScreen} />
        <Stack.Screen name="JournalEntry" component={JournalEntryScreen} />
        <Stack.Screen name="Goal" component={GoalScreen} />
        <Stack.Screen name="Letter" component={LetterScreen} />
        <Stack.Screen name="ContentReport" component={ContentReportScreen} options={coverOptions} />
        <Stack.Screen name="Paywall" component={PaywallScreen} options={coverOptions} />
        <Stack.Screen name="Profile" component={ProfileRoute} />
        <Stack.Screen name="UnsyncedChanges" component={UnsyncedChangesScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Support" component={SupportScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
      <ConsentSheet />
      <ReportWatcher />
    </NavigationContainer>
  );
}
