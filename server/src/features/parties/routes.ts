import { noInput } from '@mizan/domain/api/fields';
import { partyChangesSchema, partyInputSchema, partyQuerySchema } from '@mizan/domain/api/parties';
import { route } from '../../http/route';
import { getParty, listParties } from './queries';
import { addParty, changeParty } from './saveParty';

export const partyRoutes = [
  route.get('/parties', partyQuerySchema, listParties),
  route.get('/parties/:id', noInput, (context, _input, id) => getParty(context, id)),
  route.create('/parties', partyInputSchema, addParty),
  route.patch('/parties/:id', partyChangesSchema, changeParty),
];
