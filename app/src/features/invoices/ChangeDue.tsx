import { useState, type ReactNode } from 'react';
import { Amount } from '../../ui/Amount';
import { Fact } from '../../ui/Fact';
import { NumberInput } from '../../ui/forms/NumberField';
import { strings } from '../documents/strings';
import { useFormTotals } from '../documents/useFormTotals';

/** What was handed over is only for working out the change. The invoice records its total. */
export function ChangeDue(): ReactNode {
  const [handedOver, setHandedOver] = useState<number | null>(null);
  const change = (handedOver || 0) - useFormTotals().total;
  return (
    <>
      <NumberInput
        kind="money"
        label={strings.handedOver}
        value={handedOver}
        onChange={setHandedOver}
      />
      {change > 0 && (
        <Fact label={strings.change} value={<Amount value={change} color="accent" />} />
      )}
    </>
  );
}
