import type { EInvoicingStatus } from '@mizan/domain/api/eInvoicing';
import { needsOwner, standingWarnings } from '@mizan/domain/eInvoicingWarnings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Fact } from '../../ui/Fact';
import { useFormat } from '../../ui/format';
import { Column } from '../../ui/layout';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { JoiningActions } from './JoiningActions';
import { useEInvoicingStatus } from './queries';
import { StateCounts } from './StateCounts';
import { standingChips, strings } from './strings';
import { XmlExport } from './XmlExport';

export function EInvoicingScreen(): ReactNode {
  return (
    <Screen>
      <Loaded from={useEInvoicingStatus()}>
        {(status) =>
          status.standing === 'notJoined' ? (
            <Invitation status={status} />
          ) : (
            <Overview status={status} />
          )
        }
      </Loaded>
    </Screen>
  );
}

function Invitation({ status }: { status: EInvoicingStatus }): ReactNode {
  return (
    <>
      <EmptyState glyph={ShieldCheck} title={strings.introTitle} hint={strings.intro} />
      <JoiningActions status={status} />
    </>
  );
}

function Overview({ status }: { status: EInvoicingStatus }): ReactNode {
  const format = useFormat();
  const { standing, certificateEndsAt, counts } = status;
  const chip = standingChips[standing];

  return (
    <>
      <Card>
        <Fact label={strings.portal} value={<Chip {...chip} />} />
        <Fact
          label={strings.certificateEnds}
          value={certificateEndsAt && format.moment(certificateEndsAt, 'date')}
        />
        {needsOwner(standing) && (
          <Column>
            <Text variant="strong" color={chip.tone}>
              {standingWarnings[standing].title}
            </Text>
            <Text color="muted">{standingWarnings[standing].body}</Text>
          </Column>
        )}
        <JoiningActions status={status} />
      </Card>
      <StateCounts counts={counts} />
      <XmlExport />
    </>
  );
}
