import { isSamePhone, phoneTail } from '@mizan/domain/phones';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { param, prepared } from '../../db/prepared';
import { parties } from '../../db/schema/parties';

const customersByPhoneTail = prepared((db) =>
  db
    .select({ id: parties.id, name: parties.name, phone: parties.phone })
    .from(parties)
    .where(
      and(
        eq(parties.companyId, param('companyId')),
        eq(parties.phoneTail, param('tail')),
        eq(parties.kind, 'customer'),
        eq(parties.archived, false),
      ),
    )
    .orderBy(parties.seq),
);

/** However either number was written. Of several customers who share it, the first added. */
export function findCustomerByPhone(
  { db, company }: Context,
  phone: string | null,
): { id: string; name: string } | null {
  if (!phone) return null;
  const customer = customersByPhoneTail(db)
    .all({ companyId: company.id, tail: phoneTail(phone) })
    .find((each) => each.phone && isSamePhone(each.phone, phone, company.currency));
  return customer ? { id: customer.id, name: customer.name } : null;
}
