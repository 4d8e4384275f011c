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
import { strings as branchStrings } from '../branches/strings';
import { strings as companyStrings } from '../company/strings';
import { strings as eInvoicingStrings } from '../eInvoicing/strings';
import { strings as userStrings } from '../users/strings';
import { strings as websiteStrings } from '../websiteConnections/strings';
import { strings } from './strings';

export function CompanyMenu(): ReactNode {
  const { navigate } = useAppNavigation();
  const { user, company } = useProfile();
  return (
    <RowGroup title={strings.company}>
      {canChangeCompany(user) && (
        <ListRow
          glyph={Building}
          title={companyStrings.settings}
          onPress={() => navigate('CompanySettings')}
        />
      )}
      {canManageBranches(user) && (
        <ListRow
          glyph={Store}
          title={branchStrings.branches}
          onPress={() => navigate('Branches')}
        />
      )}
      {canManageUsers(user) && (
        <ListRow glyph={UserCog} title={userStrings.users} onPress={() => navigate('Users')} />
      )}
      {canManageEInvoicing(user) && isSaudi(company) && company.vatRegistered && (
        <ListRow
          glyph={ShieldCheck}
          title={eInvoicingStrings.title}
          onPress={() => navigate('EInvoicing', {})}
        />
      )}
      {canManageConnections(user) && (
        <ListRow
          glyph={Globe}
          title={websiteStrings.connections}
          onPress={() => navigate('WebsiteConnections')}
        />
      )}
    </RowGroup>
  );
}
