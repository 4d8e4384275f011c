import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Amount } from '../../ui/Amount';
import { Fact } from '../../ui/Fact';
import { useFormat } from '../../ui/format';
import { NumberField } from '../../ui/forms/NumberField';
import { changeOf } from '../counter/change';
import { strings as counterStrings } from '../counter/strings';
import type { DocumentForm } from '../documents/documentForm';
import { strings } from '../documents/strings';
import { useFormTotals } from '../documents/useFormTotals';

/** What was handed over is only for working out the change. The invoice records what was due. */
export function ChangeDue(): ReactNode {
  const format = useFormat();
  const { control } = useFormContext<DocumentForm>();
  const [paidBy, partyId, split, handedOver] = useWatch({
    control,
    name: ['paidBy', 'partyId', 'split', 'handedOver'],
  });
  const change = changeOf({ paidBy, partyId, split, handedOver }, useFormTotals().total);

  return (
    <>
      <NumberField
        control={control}
        name="handedOver"
        kind="money"
        label={strings.handedOver}
        endsTyping
        hint={change < 0 ? counterStrings.stillDue(format.money(-change)) : undefined}
      />
      {change > 0 && (
        <Fact label={strings.change} value={<Amount value={change} color="accent" />} />
      )}
    </>
  );
}
