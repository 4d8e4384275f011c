import type { HrAction, HrActionInput } from '@mizan/domain/api/hrActions';
import { canManagePeople } from '@mizan/domain/permissions';
import { listTeam } from '../../changes/audience';
import { notify } from '../../changes/notify';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { hrActions } from '../../db/schema/hr';
import { requirePermission } from '../../db/scope';
import { requireActiveColleague, requireSupervised } from '../colleagues/queries';
import { hrActionIssued, hrActionReceived } from './notices';
import { getHrAction } from './queries';

export function issueHrAction(context: Context, input: HrActionInput): HrAction {
  requirePermission(context, canManagePeople);
  const subject = requireSupervised(context, input.userId);
  requireActiveColleague(context, subject.id, 'userId');

  const id = input.id ?? newId();
  context.db
    .insert(hrActions)
    .values({
      ...input,
      id,
      companyId: context.company.id,
      issuedBy: context.actor.id,
      at: context.now.toISOString(),
    })
    .run();

  const action = getHrAction(context, id);
  notify(context, hrActionReceived(context, action));
  notify(context, hrActionIssued(context, listTeam(context), subject, action));
  return action;
}
