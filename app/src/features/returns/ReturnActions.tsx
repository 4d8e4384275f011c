import type { ReturnableDocument } from '@mizan/domain/api/returns';
import { canTakeReturns, canVoid } from '@mizan/domain/permissions';
import { refusals } from '@mizan/domain/refusals';
import { allUnreturned, includesVoucher } from '@mizan/domain/returns';
import Ban from 'lucide-react-native/icons/ban';
import Redo2 from 'lucide-react-native/icons/redo-2';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { strings } from './strings';

/** The ways to undo an invoice or a bill, until all of it is returned. */
export function ReturnActions({ original }: { original: ReturnableDocument }): ReactNode {
  const { navigate } = useAppNavigation();
  const { user } = useProfile();
  if (original.status === 'draft' || allUnreturned(original.lines).length === 0) return null;
  const hasVouchers = includesVoucher(original.settlements);

  return (
    <RowGroup>
      {canTakeReturns(user) && (
        <ListRow
          glyph={Redo2}
          title={strings.takeReturn}
          onPress={() => navigate('ReturnEditor', { original })}
        />
      )}
      {canVoid(user) && (
        <ListRow
          glyph={Ban}
          tone={hasVouchers ? 'muted' : 'danger'}
          title={strings.void}
          details={[hasVouchers && refusals.hasVouchers.arabic]}
          onPress={hasVouchers ? undefined : () => navigate('VoidEditor', { original })}
        />
      )}
    </RowGroup>
  );
}
