import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorState } from './components/ErrorState';
import { Screen } from './components/Screen';
import { FONT_ASSETS } from './design/fonts';
import { RuntimeContext } from './hooks/useRuntime';
import { useRuntimeStartup } from './hooks/useRuntimeStartup';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './platform/services';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { runtime, hasFailed, retryStartup } = useRuntimeStartup(services);
  const isReady = (areFontsLoaded || fontError !== null) && (runtime !== null || hasFailed);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="auto" />
          {runtime ? (
            <RuntimeContext value={runtime}>
              <RootNavigator />
            </RuntimeContext>
          ) : (
            <Screen>
              <ErrorState
                title="Understory couldn't open"
                message="Nothing has been deleted. Check that your phone has free space, then try again."
                onRetry={retryStartup}
              />
            </Screen>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
