import type { EInvoice } from '@mizan/domain/api/eInvoicing';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { gatewayText } from './gatewayText';
import { stateChips } from './strings';

export function GatewayMessages({ eInvoice }: { eInvoice: EInvoice }): ReactNode {
  return eInvoice.messages.map((message, index) => (
    <Banner key={index} tone={stateChips[eInvoice.state].tone} text={gatewayText(message)} />
  ));
}
