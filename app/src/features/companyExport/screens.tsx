import { Stack } from '../../navigation/routes';
import { CompanyExportScreen } from './CompanyExportScreen';
import { strings } from './strings';

export const companyExportScreens = (
  <Stack.Screen
    name="CompanyExport"
    component={CompanyExportScreen}
    options={{ title: strings.title }}
  />
);
