import { Stack } from '../../navigation/routes';
import { AuditLogScreen } from './AuditLogScreen';
import { strings } from './strings';

export const auditScreens = (
  <Stack.Screen name="AuditLog" component={AuditLogScreen} options={{ title: strings.title }} />
);
