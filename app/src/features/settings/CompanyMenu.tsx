import {
  canChangeCompany,
  canExportCompany,
  canManageBranches,
  canManageConnections,
  canManageEInvoicing,
  canManageUsers,
  canSeeAuditLog,
} from '@mizan/domain/permissions';
import { isSaudi } from '@mizan/domain/saudiNumbers';
import Building from 'lucide-react-native/icons/building';
import Download from 'lucide-react-native/icons/download';
import Globe from 'lucide-react-native/icons/globe';
import ScrollText from 'lucide-react-native/icons/scroll-text';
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
      {canManageEInvoicing(user) && isSaudi(company) && company.vatRegistered && (
        <ListRow
          glyph={ShieldCheck}
          title={strings.eInvoicing}
          onPress={() => navigate('EInvoicing', {})}
        />
      )}
      {canManageBranches(user) && (
        <ListRow glyph={Store} title={strings.branches} onPress={() => navigate('Branches')} />
      )}
      {canManageUsers(user) && (
        <ListRow glyph={UserCog} title={strings.users} onPress={() => navigate('Users')} />
      )}
      {canSeeAuditLog(user) && (
        <ListRow glyph={ScrollText} title={strings.auditLog} onPress={() => navigate('AuditLog')} />
      )}
      {canManageConnections(user) && (
        <ListRow
          glyph={Globe}
          title={strings.website}
          onPress={() => navigate('WebsiteConnections')}
        />
      )}
      {canExportCompany(user) && (
        <ListRow
          glyph={Download}
          title={strings.companyExport}
          onPress={() => navigate('CompanyExport')}
        />
      )}
    </RowGroup>
  );
}
