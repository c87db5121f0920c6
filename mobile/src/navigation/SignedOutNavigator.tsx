import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { PasswordResetScreen } from '@/features/auth/PasswordResetScreen';
import { SignInScreen } from '@/features/auth/SignInScreen';

import { signedOutLinking } from './linking';
import type { RootStackParamList } from './routes';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function SignedOutNavigator() {
  return (
    <ThemedNavigationContainer linking={signedOutLinking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
