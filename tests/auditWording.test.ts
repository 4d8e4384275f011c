import { describeAction } from '../app/src/features/audit/describeAction';
import { isAudited } from '../server/src/changes/audit';
import { routes } from '../server/src/routes';

test('every write route has Arabic wording in app/src/features/audit/strings.ts', () => {
  const actions = routes
    .filter(({ method }) => method !== 'get')
    .map(({ method, path }) => `${method.toUpperCase()} ${path}`)
    .filter(isAudited);

  expect(actions.filter((action) => !describeAction({ action }).title)).toEqual([]);
});
