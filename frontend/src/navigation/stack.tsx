import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { StackParamList } from '../hooks/useAppNavigation';
import { ErrorBoundary } from './ErrorBoundary';

export const Stack = createNativeStackNavigator<StackParamList>();

export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

/** A card that slides up. A native modal would cover the toast and the app lock on iOS. */
export function useCoverOptions(): NativeStackNavigationOptions {
  return { animation: useReducedMotion() ? 'none' : 'slide_from_bottom' };
}

interface ScreenLayoutProps {
  children: ReactElement;
  navigation: { canGoBack: () => boolean; goBack: () => void };
}

export function renderStackScreen({ children, navigation }: ScreenLayoutProps): ReactElement {
  return (
    <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
      {children}
    </ErrorBoundary>
  );
}
