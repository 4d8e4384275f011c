import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { Unpaid } from '../../data/replica/unpaidDocuments';
import { Card } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { SwitchField } from '../../ui/forms/SwitchField';
import { ListRow } from '../../ui/lists/ListRow';
import { LongRowGroup } from '../../ui/lists/LongRowGroup';
import { recordTitle } from '../../ui/recordTitle';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { linkWords, strings } from './strings';
import { allocationsOf, type AllocationForm } from './voucherForm';

export function AllocationEditor({
  unpaid,
  side,
}: {
  unpaid: Unpaid;
  side: keyof Unpaid;
}): ReactNode {
  const format = useFormat();
  const { control, setValue } = useFormContext<AllocationForm>();
  const [amount, paysOldestFirst, linkedIds] = useWatch({
    control,
    name: ['amount', 'paysOldestFirst', 'linkedIds'],
  });
  // What the form was opened for stays on top, ticked or not, so that no row moves under a finger.
  const [openedForIds] = useState(linkedIds);
  const items = [
    ...unpaid[side].filter(({ id }) => openedForIds.includes(id)),
    ...unpaid[side].filter(({ id }) => !openedForIds.includes(id)),
  ];
  if (items.length === 0) return null;

  const allocations = allocationsOf({ amount, paysOldestFirst, linkedIds }, items);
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
      <Card title={linkWords[side].title}>
        <SwitchField
          control={control}
          name="paysOldestFirst"
          label={strings.oldestFirst}
          hint={linkWords[side].hint}
        />
      </Card>
      <LongRowGroup
        items={items}
        renderItem={(item) => {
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
                details={[format.day(item.date, 'shortDate')]}
                end={
                  <Text variant="caption" color="muted">
                    {strings.outstanding(format.amount(Math.abs(item.remaining)))}
                  </Text>
                }
                amount={allocations.find(({ documentId }) => documentId === item.id)?.amount}
              />
            </Tappable>
          );
        }}
      />
    </>
  );
}
