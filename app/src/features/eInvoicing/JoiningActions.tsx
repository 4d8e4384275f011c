import type { EInvoicingStatus } from '@mizan/domain/api/eInvoicing';
import { refusals } from '@mizan/domain/refusals';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/layout';
import { detailNames, strings } from './strings';

/** The owner's next step: what must be mended first, or the way to join or renew. */
export function JoiningActions({ status }: { status: EInvoicingStatus }): ReactNode {
  const { navigate } = useAppNavigation();
  const { isServerSetUp, standing } = status;
  const missing = Object.entries(detailNames).filter(([path]) => path in status.missing);
  const join = (): void => navigate('PortalCode', { purpose: 'join' });
  const renew = (): void => navigate('PortalCode', { purpose: 'renew' });

  if (!isServerSetUp) return <Banner tone="warning" text={refusals.eInvoicingNotSetUp.arabic} />;
  if (missing.length > 0) {
    return (
      <Card title={strings.missing}>
        <Row gap="sm" wraps>
          {missing.map(([path, name]) => (
            <Chip key={path} label={name} tone="warning" />
          ))}
        </Row>
        <Button label={strings.completeDetails} onPress={() => navigate('CompanySettings')} />
      </Card>
    );
  }

  if (standing === 'notJoined') return <Button label={strings.startJoining} onPress={join} />;
  if (standing === 'mustRejoin') return <Button label={strings.joinAgain} onPress={join} />;
  if (standing === 'active') return <Button look="plain" label={strings.renew} onPress={renew} />;
  return (
    <>
      <Button label={strings.renew} onPress={renew} />
      <Button look="secondary" label={strings.joinAgain} onPress={join} />
    </>
  );
}
