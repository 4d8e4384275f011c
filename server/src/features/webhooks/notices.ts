import { refusals, type RefusalCode } from '@mizan/domain/refusals';
import type { AddressedNotice } from '../../changes/notify';
import type { Context } from '../../context';
import type { ConnectionRow } from '../../db/schema/websiteConnections';

export function orderRefused(
  { company }: Context,
  connection: ConnectionRow,
  code: RefusalCode,
): AddressedNotice {
  return {
    to: [company.ownerId],
    type: 'orderRefused',
    title: 'تعذّر استلام طلب من متجرك',
    body:
      code === 'invalidInput'
        ? 'بيانات الطلب ناقصة أو غير صحيحة. راجعه في لوحة المتجر.'
        : refusals[code].arabic,
    refType: 'websiteConnection',
    refId: connection.id,
  };
}
