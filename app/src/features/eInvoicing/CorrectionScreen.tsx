import type { TradeDocument } from '@mizan/domain/api/documents';
import { correctionSchema, type Correction } from '@mizan/domain/api/eInvoicing';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { AddressFields, blankAddress } from '../../ui/forms/AddressFields';
import { FormScreen } from '../../ui/forms/FormScreen';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { Text } from '../../ui/Text';
import { strings as companyStrings } from '../company/strings';
import { GatewayMessages } from './GatewayMessages';
import { useSendAnew } from './queries';
import { strings } from './strings';

function startingValues({ company, party }: TradeDocument): Correction {
  const seller = {
    name: company.name,
    registrationNumber: company.registrationNumber ?? '',
    address: { ...blankAddress, ...company.address },
  };
  if (!party) return { seller };
  const { name, taxNo, address } = party;
  return { seller, buyer: { name, taxNo, address: { ...blankAddress, ...address } } };
}

export function CorrectionScreen({
  navigation,
  route,
}: ScreenProps<'EInvoiceCorrection'>): ReactNode {
  const { document } = route.params;
  const sendAnew = useSendAnew(document.id);
  const editor = useEditor(correctionSchema, startingValues(document));
  const { control } = editor;

  const send = editor.submit(async (correction) => {
    await sendAnew(correction);
    navigation.goBack();
  });

  return (
    <FormScreen editor={editor} onSave={send} saveLabel={strings.sendAnew}>
      {document.eInvoice && <GatewayMessages eInvoice={document.eInvoice} />}
      <Text variant="caption" color="muted">
        {strings.amountsStay}
      </Text>
      {document.party && (
        <>
          <Card title={strings.buyer}>
            <TextField control={control} name="buyer.name" label={strings.buyerName} />
            <TextField
              control={control}
              name="buyer.taxNo"
              kind="digits"
              label={companyStrings.vatNumber}
              isNullable
            />
          </Card>
          <AddressFields title={strings.buyerAddress} path="buyer.address" />
        </>
      )}
      <Card title={strings.seller}>
        <TextField control={control} name="seller.name" label={companyStrings.legalName} />
        <TextField
          control={control}
          name="seller.registrationNumber"
          kind="digits"
          label={companyStrings.registrationNumber}
        />
      </Card>
      <AddressFields title={strings.sellerAddress} path="seller.address" />
    </FormScreen>
  );
}
