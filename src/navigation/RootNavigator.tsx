import {
  NavigationContainer,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, Ref } from 'react';
import { CaptureProvider } from '../screens/printing/components/CaptureProvider';
import { BackgroundWork } from './BackgroundWork';
import { ConfirmDiscardProvider } from './ConfirmDiscardProvider';
import { stackRoutes } from './stackRoutes';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<ParamListBase>();

// `stackRoutes` has already checked each component against its route's parameters.
const routeEntries = Object.entries(stackRoutes) as [string, ComponentType][];

export interface RootNavigatorProps {
  navigationRef?: Ref<NavigationContainerRef<RootStackParamList>>;
}

export function RootNavigator({ navigationRef }: RootNavigatorProps) {
  return (
    <NavigationContainer ref={navigationRef} theme={useNavigationTheme()}>
      <CaptureProvider>
        <ConfirmDiscardProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {routeEntries.map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </ConfirmDiscardProvider>
        <BackgroundWork />
      </CaptureProvider>
    </NavigationContainer>
  );
}
