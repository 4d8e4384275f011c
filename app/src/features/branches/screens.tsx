import { Stack } from '../../navigation/routes';
import { BranchEditorScreen } from './BranchEditorScreen';
import { BranchListScreen } from './BranchListScreen';
import { strings } from './strings';

export const branchScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Branches"
      component={BranchListScreen}
      options={{ title: strings.branches }}
    />
    <Stack.Screen
      name="BranchEditor"
      component={BranchEditorScreen}
      options={({ route }) => ({
        title: route.params.branch ? strings.editBranch : strings.newBranch,
      })}
    />
  </Stack.Group>
);
