import type { Invitation, User } from '@mizan/domain/api/users';
import { canManageUsers } from '@mizan/domain/permissions';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { users } from '../../db/schema/companies';
import { requireBranch, requirePermission } from '../../db/scope';
import { requireFreeEmail } from './queries';

/** The invited person lands in the company when they next sign in with that email. */
export function inviteUser(context: Context, input: Invitation): User {
  const { db, company } = context;
  const email = input.email.toLowerCase();
  requirePermission(context, canManageUsers);
  for (const branchId of input.branchIds) requireBranch(context, branchId);
  requireFreeEmail(db, email);

  sendInvitation(context, email);
  return db
    .insert(users)
    .values({ ...input, id: input.id ?? newId(), companyId: company.id, email, active: true })
    .returning()
    .get();
}

/** The mail only says where to go, so the invitation stands even if it cannot be sent. */
function sendInvitation({ company, afterCommit }: Context, email: string): void {
  const mail = {
    to: email,
    subject: 'دعوة إلى ميزان',
    text: `دُعيت للانضمام إلى «${company.name}» في ميزان.\n\nافتح تطبيق ميزان وسجّل الدخول بهذا البريد:\n${email}\n\nإن لم تكن تعرف هذه المنشأة فتجاهل هذه الرسالة.`,
  };
  afterCommit.push(({ mailer, log }) => {
    mailer.send(mail).catch((err: unknown) => log.warn({ err }, 'could not send an invitation'));
  });
}
