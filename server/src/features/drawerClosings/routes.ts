import {
  drawerClosingInputSchema,
  drawerClosingQuerySchema,
} from '@mizan/domain/api/drawerClosings';
import { noInput } from '@mizan/domain/api/fields';
import { route } from '../../http/route';
import { closeDrawer } from './closeDrawer';
import { getDrawer } from './drawer';
import { getClosing, listClosings } from './queries';

export const drawerClosingRoutes = [
  route.get('/branches/:id/drawer', noInput, (context, _input, id) => getDrawer(context, id)),
  route.get('/drawer-closings', drawerClosingQuerySchema, listClosings),
  route.get('/drawer-closings/:id', noInput, (context, _input, id) => getClosing(context, id)),
  route.create('/drawer-closings', drawerClosingInputSchema, closeDrawer),
];
