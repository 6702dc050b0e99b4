import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import type { SignInParamList } from './types';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<SignInParamList>();

export function SignInNavigator() {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
