import type { AuditEntry } from '@mizan/domain/api/audit';
import type { RefType } from '@mizan/domain/api/notifications';
import { kindNouns, methodVerbs, outcomeVerbs, resources, stepVerbs } from './strings';

interface Description {
  /** Undefined for a route that is newer than this app. */
  title?: string;
  refType?: RefType;
  isGone?: boolean;
}

/** Words a route such as `POST /bills/:id/void` from its resource, `bills`, and its step, `void`. */
export function describeAction({
  action,
  outcome = '',
  kind = '',
}: Pick<AuditEntry, 'action' | 'outcome' | 'kind'>): Description {
  const [method = '', path = ''] = action.split(' /');
  const parts = path.split('/').filter((part) => !part.startsWith(':'));
  const step = resources[parts.join('/')] ? undefined : parts.pop();
  const resource = resources[parts.join('/')];
  if (!resource) return {};

  const usualVerb = step ? stepVerbs[step] : (methodVerbs(resource)[method] ?? resource.made);
  const ownVerb = outcome === 'approved' ? resource.approved : undefined;
  const verb = ownVerb ?? outcomeVerbs[`${step ?? method} ${outcome}`] ?? usualVerb;
  return {
    title: verb && `${verb} ${kindNouns[kind] ?? resource.noun}`,
    refType: resource.refType,
    isGone: method === 'DELETE' && outcome !== 'archived' && !resource.isKept,
  };
}
