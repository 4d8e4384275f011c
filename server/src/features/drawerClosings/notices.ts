import type { DrawerClosing } from '@mizan/domain/api/drawerClosings';
import { moneyText } from '@mizan/domain/currencies';
import { differenceText } from '@mizan/domain/differences';
import { exceptActor } from '../../changes/audience';
import type { AddressedNotice } from '../../changes/notify';
import type { Context } from '../../context';

export function drawerClosed(
  context: Context,
  closing: DrawerClosing,
  branchName: string,
): AddressedNotice {
  const { company, actor } = context;
  const money = (amount: number): string => moneyText(amount, company.currency);
  const days = closing.day.includesYesterday ? 'أمس واليوم' : 'اليوم';
  return {
    to: exceptActor(context, [company.ownerId]),
    type: 'drawerClosed',
    title: `إقفال صندوق ${branchName}: ${differenceText(closing.difference, money)}`,
    body: [
      `مبيعات ${days} ${money(closing.day.sales)} قبل الضريبة`,
      `النقد المعدود ${money(closing.counted)}`,
      `البطاقات ${money(closing.day.byCard)}`,
      `بواسطة ${actor.displayName}`,
    ].join('، '),
    refType: 'drawerClosing',
    refId: closing.id,
  };
}
