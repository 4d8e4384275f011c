import type { LeaveRequest } from '@mizan/domain/api/leaveRequests';
import { countDays } from '@mizan/domain/calendar';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import type { ScreenProps } from '../../navigation/routes';
import { ActionButton } from '../../ui/ActionButton';
import { Fact } from '../../ui/Fact';
import { useFormat } from '../../ui/format';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { TitleCard } from '../../ui/TitleCard';
import { useColleagueName } from '../colleagues/queries';
import { DecisionButtons } from './LeaveToDecide';
import { useLeaveRequest, useWithdrawLeave } from './queries';
import { statusChips, strings, typeNames } from './strings';

const withdrawal = {
  title: strings.withdrawTitle,
  confirmLabel: strings.withdraw,
  isDestructive: true,
};

export function LeaveScreen({ route }: ScreenProps<'LeaveRequest'>): ReactNode {
  return (
    <Loaded from={useLeaveRequest(route.params.id)}>
      {(request) => <LeaveDetail request={request} />}
    </Loaded>
  );
}

function LeaveDetail({ request }: { request: LeaveRequest }): ReactNode {
  const format = useFormat();
  const nameOf = useColleagueName();
  const withdraw = useWithdrawLeave(request.id);
  const isOwn = useProfile().user.id === request.userId;
  const isPending = request.status === 'pending';

  return (
    <Screen>
      <TitleCard title={request.userName} chip={statusChips[request.status]} text={request.reason}>
        <Fact label={strings.type} value={typeNames[request.type]} />
        <Fact label={strings.from} value={format.day(request.from, 'weekdayDate')} />
        <Fact label={strings.to} value={format.day(request.to, 'weekdayDate')} />
        <Fact label={strings.length} value={format.count(countDays(request), strings.days)} />
        <Fact label={strings.decidedBy} value={nameOf(request.decidedBy)} />
      </TitleCard>
      {isPending && !isOwn && <DecisionButtons request={request} />}
      {isPending && isOwn && (
        <ActionButton
          look="danger"
          label={strings.withdraw}
          question={withdrawal}
          action={withdraw}
        />
      )}
    </Screen>
  );
}
