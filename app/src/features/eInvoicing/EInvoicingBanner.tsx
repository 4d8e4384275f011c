import { needsOwner, standingWarnings } from '@mizan/domain/eInvoicingWarnings';
import { canManageEInvoicing } from '@mizan/domain/permissions';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { useEInvoicingStatus } from './queries';
import { standingChips, strings } from './strings';

/** Stays on the owner's dashboard for as long as something needs them. */
export function EInvoicingBanner(): ReactNode {
  const { user, company } = useProfile();
  return company.eInvoicing && canManageEInvoicing(user) && <OwnerBanner />;
}

function OwnerBanner(): ReactNode {
  const { navigate } = useAppNavigation();
  const status = useEInvoicingStatus().data;
  if (!status) return null;

  const { standing, counts } = status;
  if (needsOwner(standing)) {
    return (
      <Banner
        tone={standingChips[standing].tone}
        text={standingWarnings[standing].title}
        onPress={() => navigate('EInvoicing', {})}
      />
    );
  }
  if (counts.rejected === 0) return null;
  return (
    <Banner
      tone="danger"
      text={strings.someRejected}
      onPress={() => navigate('EInvoices', { state: 'rejected' })}
    />
  );
}
