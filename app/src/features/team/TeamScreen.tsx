import type { TeamOverview } from '@mizan/domain/api/team';
import Award from 'lucide-react-native/icons/award';
import Coffee from 'lucide-react-native/icons/coffee';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/lists/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { EventRow } from '../calendar/EventRow';
import { strings as hrStrings } from '../hrActions/strings';
import { LeaveToDecide } from '../leave/LeaveToDecide';
import { strings as leaveStrings } from '../leave/strings';
import { strings as taskStrings } from '../tasks/strings';
import { TaskRow } from '../tasks/TaskRow';
import { useTeamOverview } from './queries';
import { Shortcuts } from './Shortcuts';
import { strings } from './strings';

export function TeamScreen(): ReactNode {
  const { navigate } = useAppNavigation();
  const overview = useTeamOverview();
  return (
    <Screen>
      <Shortcuts overview={overview.data} />
      <Loaded from={overview}>{(data) => <Waiting overview={data} />}</Loaded>
      <RowGroup>
        <ListRow glyph={Award} title={hrStrings.hrActions} onPress={() => navigate('HrActions')} />
      </RowGroup>
    </Screen>
  );
}

function Waiting({ overview }: { overview: TeamOverview }): ReactNode {
  const { navigate } = useAppNavigation();
  const { leaveToDecide, myOpenTasks, nextEvents } = overview;

  if (leaveToDecide.length + myOpenTasks.length + nextEvents.length === 0) {
    return (
      <EmptyState
        glyph={Coffee}
        title={strings.nothingWaits}
        hint={strings.nothingWaitsHint}
        nextStep={{
          label: taskStrings.newTask,
          glyph: Plus,
          onPress: () => navigate('TaskEditor', {}),
        }}
      />
    );
  }

  return (
    <>
      <RowGroup title={leaveStrings.queue}>
        {leaveToDecide.map((request) => (
          <LeaveToDecide key={request.id} request={request} />
        ))}
        {overview.leaveToDecideCount > leaveToDecide.length && (
          <ListRow title={strings.wholeQueue} onPress={() => navigate('LeaveQueue')} />
        )}
      </RowGroup>
      <RowGroup title={strings.myTasks}>
        {myOpenTasks.map((task) => (
          <TaskRow key={task.id} task={task} namesAssignee={false} />
        ))}
        {overview.myOpenTaskCount > myOpenTasks.length && (
          <ListRow
            title={strings.allMyTasks}
            onPress={() => navigate('Tasks', { isMine: true, status: 'unfinished' })}
          />
        )}
      </RowGroup>
      <RowGroup title={strings.nextEvents}>
        {nextEvents.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </RowGroup>
    </>
  );
}
