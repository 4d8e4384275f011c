import { Stack } from '../../navigation/routes';
import { CreateCompanyScreen } from './CreateCompanyScreen';
import { EnterCodeScreen } from './EnterCodeScreen';
import { SignInScreen } from './SignInScreen';
import { strings } from './strings';

export const signInScreens = (
  <Stack.Group screenOptions={{ title: '' }}>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
  </Stack.Group>
);

export const newcomerScreens = (
  <Stack.Screen
    name="CreateCompany"
    component={CreateCompanyScreen}
    options={{ title: strings.newCompany }}
  />
);
