import { taskFilters } from '@mizan/domain/api/tasks';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import type { ScreenProps } from '../../navigation/routes';
import { Filter } from '../../ui/lists/Filter';
import { List } from '../../ui/lists/List';
import { ListControls } from '../../ui/lists/ListControls';
import { useDebouncedSearch } from '../../ui/lists/useDebouncedSearch';
import { optionsOf } from '../../ui/options';
import { common } from '../../ui/strings';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { useTasks } from './queries';
import { statusNames, strings } from './strings';
import { TaskRow } from './TaskRow';

export function TaskListScreen({ navigation, route }: ScreenProps<'Tasks'>): ReactNode {
  const { user } = useProfile();
  const [assigneeId, setAssigneeId] = useState(route.params.isMine ? user.id : undefined);
  const [status, setStatus] = useState(route.params.status);
  const [typed, setTyped] = useState('');
  const search = useDebouncedSearch(typed);

  const add = {
    label: strings.newTask,
    glyph: Plus,
    onPress: () => navigation.navigate('TaskEditor', {}),
  };
  useHeaderButton(add);

  return (
    <List
      from={useTasks({ assigneeId, status, search })}
      controls={
        <ListControls search={{ label: strings.search, value: typed, onChange: setTyped }}>
          <Filter
            title={common.status}
            allLabel={strings.anyStatus}
            options={optionsOf(taskFilters, statusNames)}
            value={status}
            onChange={setStatus}
          />
          <Filter
            title={strings.assignee}
            allLabel={strings.all}
            options={[{ value: user.id, label: strings.mine }]}
            value={assigneeId}
            onChange={setAssigneeId}
          />
        </ListControls>
      }
      isFiltered={search !== undefined}
      empty={{
        glyph: ListChecks,
        title: strings.empty,
        hint: strings.emptyHint,
        nextStep: add,
      }}
      renderItem={(task) => <TaskRow task={task} />}
    />
  );
}
