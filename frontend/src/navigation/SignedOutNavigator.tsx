import { NavigationContainer } from '@react-navigation/native';

import { useNavigationTheme } from '../design/useNavigationTheme';
import { CodeScreen } from '../features/Auth/CodeScreen';
import { EmailScreen } from '../features/Auth/EmailScreen';
import { WelcomeScreen } from '../features/Auth/WelcomeScreen';
import { LegalScreen } from '../features/Legal/LegalScreen';
import { SupportScreen } from '../features/Support/SupportScreen';
import { renderStackScreen, Stack, STACK_OPTIONS } from './stack';

export function SignedOutNavigator() {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={renderStackScreen}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Email" component={EmailScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
        <Stack.Screen name="Support" component={SupportScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
