import { paymentMethods, type PaymentMethod } from '@mizan/domain/accounts';
import type { ReturnableDocument } from '@mizan/domain/api/returns';
import { excessOf } from '@mizan/domain/returns';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { useFormat } from '../../ui/format';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { optionsOf, type Option } from '../../ui/options';
import { methodNames } from '../../ui/strings';
import { strings as documentStrings } from '../documents/strings';
import { returnTotalOf, type ReturnForm } from './returnForm';
import { strings, wordsOf } from './strings';

function refundOptions({ partyId, payments }: ReturnableDocument): Option<PaymentMethod | null>[] {
  const methods = optionsOf(paymentMethods, methodNames);
  if (partyId) return [{ value: null, label: strings.keepAsCredit }, ...methods];
  return payments.length > 1 ? [{ value: null, label: strings.asPaid }, ...methods] : methods;
}

/** Shows how much of the return settles the original, and asks what becomes of the rest. */
export function RefundEditor({ original }: { original: ReturnableDocument }): ReactNode {
  const format = useFormat();
  const { control } = useFormContext<ReturnForm>();
  const total = returnTotalOf(original, useWatch({ control, name: 'rows' }));
  const excess = excessOf(total, original);
  if (total === 0) return null;

  return (
    <Card title={strings.settling}>
      <Fact label={strings.offOutstanding} value={total > excess && format.money(total - excess)} />
      {excess > 0 && (
        <>
          <Fact label={wordsOf(original).excess} value={format.money(excess)} />
          <ChoiceField
            control={control}
            name="refundMethod"
            label={documentStrings.refundMethod}
            options={refundOptions(original)}
          />
        </>
      )}
    </Card>
  );
}
