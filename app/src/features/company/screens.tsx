import { Stack } from '../../navigation/routes';
import { CompanySettingsScreen } from './CompanySettingsScreen';
import { strings } from './strings';

export const companyScreens = (
  <Stack.Screen
    name="CompanySettings"
    component={CompanySettingsScreen}
    options={{ title: strings.settings }}
  />
);
