import { canExportCompany, canImport, canSeeAuditLog } from '@mizan/domain/permissions';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { strings as auditStrings } from '../audit/strings';
import { strings as exportStrings } from '../companyExport/strings';
import { strings as importStrings } from '../imports/strings';
import { strings } from './strings';

export function DataMenu(): ReactNode {
  const { navigate } = useAppNavigation();
  const { user } = useProfile();
  return (
    <RowGroup title={strings.data}>
      {canImport(user) && (
        <ListRow
          glyph={FileSpreadsheet}
          title={importStrings.title}
          onPress={() => navigate('Import')}
        />
      )}
      {canExportCompany(user) && (
        <ListRow
          glyph={Download}
          title={exportStrings.title}
          onPress={() => navigate('CompanyExport')}
        />
      )}
      {canSeeAuditLog(user) && (
        <ListRow
          glyph={ScrollText}
          title={auditStrings.title}
          onPress={() => navigate('AuditLog')}
        />
      )}
    </RowGroup>
  );
}
