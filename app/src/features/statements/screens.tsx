import { Stack } from '../../navigation/routes';
import { StatementScreen } from './StatementScreen';
import { strings } from './strings';

export const statementScreens = (
  <Stack.Screen name="Statement" component={StatementScreen} options={{ title: strings.title }} />
);
