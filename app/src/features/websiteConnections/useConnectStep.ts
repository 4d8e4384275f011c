import { canManageConnections } from '@mizan/domain/permissions';
import { useProfile } from '../../data/profile';
import { useAppNavigation } from '../../navigation/routes';
import type { EmptyStateProps } from '../../ui/EmptyState';
import { strings } from './strings';

/** What an empty inbox offers to whoever may connect a website. */
export function useConnectStep(): EmptyStateProps['nextStep'] {
  const navigation = useAppNavigation();
  const { user } = useProfile();
  if (!canManageConnections(user)) return undefined;
  return { label: strings.connect, onPress: () => navigation.navigate('WebsiteConnections') };
}
