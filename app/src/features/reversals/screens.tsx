import { Stack } from '../../navigation/routes';
import { ReversalScreen } from './ReversalScreen';
import { wordsOf } from './strings';

export const reversalScreens = (
  <Stack.Screen
    name="Reversal"
    component={ReversalScreen}
    options={({ route }) => ({ title: wordsOf[route.params.of].reverse })}
  />
);
