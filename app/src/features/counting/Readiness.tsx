import type { BranchPhone } from '@mizan/domain/api/readiness';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { useDevice } from '../../data/phone';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { RowGroup, Section } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { ListRow } from '../../ui/lists/ListRow';
import { Text } from '../../ui/Text';
import { useRecentMoment } from '../../ui/useRecentMoment';
import { QueueBanner } from '../outbox/QueueBanner';
import { useReadiness } from './queries';
import { invoiceForms, strings } from './strings';

const BEHIND_AFTER_MINUTES = 10;

/** What a count or a closing has to wait for. */
export function StillWaiting({ branchId }: { branchId: string }): ReactNode {
  const { navigate } = useAppNavigation();
  const format = useFormat();
  const heldSales = useReadiness(branchId)?.heldSales ?? 0;
  return (
    <>
      <QueueBanner />
      {heldSales > 0 && (
        <Banner
          tone="warning"
          text={strings.heldSales(format.count(heldSales, invoiceForms))}
          onPress={() => navigate('Invoices', { status: 'held' })}
        />
      )}
    </>
  );
}

export function OtherPhones({ branchId }: { branchId: string }): ReactNode {
  const now = useDevice().now();
  const recentMoment = useRecentMoment();
  const phones = useReadiness(branchId)?.otherPhones ?? [];
  const isBehind = ({ lastSyncAt }: BranchPhone): boolean =>
    differenceInMinutes(now, lastSyncAt) >= BEHIND_AFTER_MINUTES;
  if (phones.length === 0) return null;

  return (
    <Section title={strings.otherPhones}>
      <RowGroup>
        {phones.map((phone, index) => (
          <ListRow
            key={index}
            title={phone.userName}
            details={[recentMoment(phone.lastSyncAt), phone.deviceName]}
            chip={isBehind(phone) ? { label: strings.mayBeBehind, tone: 'warning' } : undefined}
          />
        ))}
      </RowGroup>
      {phones.some(isBehind) && (
        <Text variant="caption" color="muted">
          {strings.lateRecordsHint}
        </Text>
      )}
    </Section>
  );
}
