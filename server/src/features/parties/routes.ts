import { noInput } from '@mizan/domain/api/fields';
import { openingBalanceInputSchema } from '@mizan/domain/api/openingBalances';
import { partyChangesSchema, partyInputSchema, partyQuerySchema } from '@mizan/domain/api/parties';
import { statementQuerySchema, statementScopeSchema } from '@mizan/domain/api/statements';
import { route } from '../../http/route';
import { deleteParty, restoreParty } from './deleteParty';
import { getOpeningBalance, setOpeningBalance } from './openingBalance';
import { getParty, listParties } from './queries';
import { addParty, changeParty } from './saveParty';
import { getStatementTotals, listStatement } from './statement';

export const partyRoutes = [
  route.get('/parties', partyQuerySchema, listParties),
  route.get('/parties/:id', noInput, (context, _input, id) => getParty(context, id)),
  route.create('/parties', partyInputSchema, addParty),
  route.patch('/parties/:id', partyChangesSchema, changeParty),
  route.delete('/parties/:id', noInput, (context, _input, id) => deleteParty(context, id)),
  route.post('/parties/:id/restore', noInput, (context, _input, id) => restoreParty(context, id)),

  route.get('/parties/:id/statement', statementQuerySchema, listStatement),
  route.get('/parties/:id/statement-totals', statementScopeSchema, getStatementTotals),
  route.get('/parties/:id/opening-balance', noInput, (context, _input, id) =>
    getOpeningBalance(context, id),
  ),
  route.post('/parties/:id/opening-balance', openingBalanceInputSchema, setOpeningBalance),
];
