import type { EInvoice } from '@mizan/domain/api/eInvoicing';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { leftToRight } from '../../ui/format';
import { stateChips } from './strings';

export function GatewayMessages({ eInvoice }: { eInvoice: EInvoice }): ReactNode {
  return eInvoice.messages.map(({ code, message }, index) => (
    <Banner
      key={index}
      tone={stateChips[eInvoice.state].tone}
      text={code ? `${message}\n${leftToRight(code)}` : message}
    />
  ));
}
