import { Stack } from '../../navigation/routes';
import { ExpenseEditorScreen } from './ExpenseEditorScreen';
import { ExpenseListScreen } from './ExpenseListScreen';
import { ExpenseScreen } from './ExpenseScreen';
import { strings } from './strings';

export const expenseScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Expenses"
      component={ExpenseListScreen}
      options={{ title: strings.expenses }}
    />
    <Stack.Screen name="Expense" component={ExpenseScreen} options={{ title: strings.expense }} />
    <Stack.Screen
      name="ExpenseEditor"
      component={ExpenseEditorScreen}
      options={({ route }) => ({ title: route.params.initial?.id ? strings.edit : strings.add })}
    />
  </Stack.Group>
);
