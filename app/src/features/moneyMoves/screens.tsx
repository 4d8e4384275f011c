import { Stack } from '../../navigation/routes';
import { MoneyMoveEditorScreen } from './MoneyMoveEditorScreen';
import { MoneyMoveListScreen } from './MoneyMoveListScreen';
import { MoneyMoveScreen } from './MoneyMoveScreen';
import { strings } from './strings';

export const moneyMoveScreens = (
  <Stack.Group>
    <Stack.Screen
      name="MoneyMoves"
      component={MoneyMoveListScreen}
      options={{ title: strings.moneyMoves }}
    />
    <Stack.Screen name="MoneyMove" component={MoneyMoveScreen} options={{ title: strings.move }} />
    <Stack.Screen
      name="MoneyMoveEditor"
      component={MoneyMoveEditorScreen}
      options={{ title: strings.newMove }}
    />
  </Stack.Group>
);
