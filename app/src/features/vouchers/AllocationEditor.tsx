import type { OpenItem } from '@mizan/domain/api/openItems';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Card, RowGroup } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { SwitchField } from '../../ui/forms/SwitchField';
import { ListRow } from '../../ui/lists/ListRow';
import { Tappable } from '../../ui/Tappable';
import { recordTitle } from '../documents/naming';
import { strings } from './strings';
import { allocationsOf, type VoucherForm } from './voucherForm';

export function AllocationEditor({ unpaid }: { unpaid: OpenItem[] }): ReactNode {
  const format = useFormat();
  const { control, setValue } = useFormContext<VoucherForm>();
  const [amount, paysOldestFirst, linkedIds] = useWatch({
    control,
    name: ['amount', 'paysOldestFirst', 'linkedIds'],
  });
  const allocations = allocationsOf({ amount, paysOldestFirst, linkedIds }, unpaid);
  const tickedIds = paysOldestFirst ? allocations.map(({ documentId }) => documentId) : linkedIds;

  function toggle(id: string): void {
    setValue('paysOldestFirst', false);
    setValue(
      'linkedIds',
      tickedIds.includes(id) ? tickedIds.filter((each) => each !== id) : [...tickedIds, id],
      { shouldDirty: true },
    );
  }

  return (
    <>
      <Card title={strings.unpaidInvoices}>
        <SwitchField
          control={control}
          name="paysOldestFirst"
          label={strings.oldestFirst}
          hint={strings.linkHint}
        />
      </Card>
      <RowGroup>
        {unpaid.map((item) => {
          const isTicked = tickedIds.includes(item.id);
          return (
            <Tappable
              key={item.id}
              role="checkbox"
              aria-checked={isTicked}
              onPress={() => toggle(item.id)}
            >
              <ListRow
                glyph={isTicked ? CircleCheck : Circle}
                tone={isTicked ? 'accent' : 'muted'}
                title={recordTitle(item, format)}
                details={[
                  format.day(item.date, 'd MMMM'),
                  strings.outstanding(format.amount(item.remaining)),
                ]}
                amount={allocations.find(({ documentId }) => documentId === item.id)?.amount}
              />
            </Tappable>
          );
        })}
      </RowGroup>
    </>
  );
}
