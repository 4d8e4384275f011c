import {
  canChangeCompany,
  canManageBranches,
  canManageConnections,
  canManageEInvoicing,
  canManageUsers,
} from '@mizan/domain/permissions';
import { isSaudi } from '@mizan/domain/saudiNumbers';
import Building from 'lucide-react-native/icons/building';
import Globe from 'lucide-react-native/icons/globe';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import UserCog from 'lucide-react-native/icons/user-cog';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { strings } from './strings';

export function CompanyMenu(): ReactNode {
  const { navigate } = useAppNavigation();
  const { user, company } = useProfile();
  return (
    <RowGroup title={strings.company}>
      {canChangeCompany(user) && (
        <ListRow
          glyph={Building}
          title={strings.companySettings}
          onPress={() => navigate('CompanySettings')}
        />
      )}
      {canManageBranches(user) && (
        <ListRow glyph={Store} title={strings.branches} onPress={() => navigate('Branches')} />
      )}
      {canManageUsers(user) && (
        <ListRow glyph={UserCog} title={strings.users} onPress={() => navigate('Users')} />
      )}
      {canManageEInvoicing(user) && isSaudi(company) && company.vatRegistered && (
        <ListRow
          glyph={ShieldCheck}
          title={strings.eInvoicing}
          onPress={() => navigate('EInvoicing', {})}
        />
      )}
      {canManageConnections(user) && (
        <ListRow
          glyph={Globe}
          title={strings.website}
          onPress={() => navigate('WebsiteConnections')}
        />
      )}
    </RowGroup>
  );
}
