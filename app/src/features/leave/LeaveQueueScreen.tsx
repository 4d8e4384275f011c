import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { List } from '../../ui/lists/List';
import { LeaveToDecide } from './LeaveToDecide';
import { useLeaveRequests } from './queries';
import { strings } from './strings';

export function LeaveQueueScreen({ navigation }: ScreenProps<'LeaveQueue'>): ReactNode {
  return (
    <List
      from={useLeaveRequests({ toDecide: 'true' })}
      empty={{
        glyph: CheckCheck,
        title: strings.queueEmpty,
        hint: strings.queueEmptyHint,
        nextStep: { label: strings.all, onPress: () => navigation.popTo('LeaveRequests') },
      }}
      renderItem={(request) => <LeaveToDecide request={request} />}
    />
  );
}
