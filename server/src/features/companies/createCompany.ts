import type { NewCompany } from '@mizan/domain/api/companies';
import type { User } from '@mizan/domain/api/users';
import { currencies } from '@mizan/domain/currencies';
import { newId } from '../../db/ids';
import { branches, companies, users } from '../../db/schema/companies';
import type { Services } from '../../services';
import { requireFreeEmail } from '../users/queries';

/** Makes the company, its first branch and its owner, and answers with the owner. */
export function createCompany(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  email: string,
  input: NewCompany,
): User {
  const { name, branchName, ownerName = 'المالك', currency = 'SAR', vatRegistered = true } = input;
  requireFreeEmail(db, email);

  const company = {
    id: newId(),
    name,
    currency,
    timeZone: currencies[currency].timeZone,
    ownerId: newId(),
    vatRegistered,
    vatRate: vatRegistered ? currencies[currency].vatRate : 0,
    createdAt: clock().toISOString(),
    replicaEpoch: newId(),
  };
  const branch = { id: newId(), companyId: company.id, name: branchName };
  db.insert(companies).values(company).run();
  db.insert(branches).values(branch).run();

  return db
    .insert(users)
    .values({
      id: company.ownerId,
      companyId: company.id,
      email,
      displayName: ownerName,
      role: 'owner',
      branchIds: [branch.id],
      active: true,
    })
    .returning()
    .get();
}
