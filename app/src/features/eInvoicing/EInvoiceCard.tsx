import type { TradeDocument } from '@mizan/domain/api/documents';
import { xmlFileNameOf } from '@mizan/domain/eInvoiceNames';
import { canManageEInvoicing } from '@mizan/domain/permissions';
import FileCode from 'lucide-react-native/icons/file-code';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import { useShareFile } from '../../data/useShareFile';
import { useAppNavigation } from '../../navigation/routes';
import { ActionButton } from '../../ui/ActionButton';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Fact } from '../../ui/Fact';
import { Text } from '../../ui/Text';
import { GatewayMessages } from './GatewayMessages';
import { stateChip } from './stateChip';
import { strings } from './strings';

/** Where a document stands with the tax authority. One that is not an e-invoice shows nothing. */
export function EInvoiceCard({ document }: { document: TradeDocument }): ReactNode {
  const { navigate } = useAppNavigation();
  const mayCorrect = canManageEInvoicing(useProfile().user);
  const shareFile = useShareFile();
  const { eInvoice, id } = document;
  if (!eInvoice) return null;

  const { state, needsClearance, qr } = eInvoice;
  return (
    <Card>
      <Fact label={strings.state} value={<Chip {...stateChip(eInvoice)} />} />
      {state === 'waiting' && needsClearance && (
        <Text variant="caption" color="muted">
          {strings.notYetTaxInvoice}
        </Text>
      )}
      <GatewayMessages eInvoice={eInvoice} />
      {state === 'rejected' && mayCorrect && (
        <Button
          label={strings.correct}
          onPress={() => navigate('EInvoiceCorrection', { document })}
        />
      )}
      {state === 'rejected' && !mayCorrect && (
        <Text variant="caption" color="muted">
          {strings.ownerCorrects}
        </Text>
      )}
      {qr && (
        <ActionButton
          look="plain"
          glyph={FileCode}
          label={strings.shareXml}
          action={() => shareFile(xmlFileNameOf(document), `/e-invoices/${id}/xml`)}
        />
      )}
    </Card>
  );
}
