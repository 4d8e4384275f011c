import type { LeaveRequest } from '@mizan/domain/api/leaveRequests';
import { countDays } from '@mizan/domain/calendar';
import { monthOf } from '@mizan/domain/days';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import type { ChipLook } from '../../ui/Chip';
import { useFormat } from '../../ui/format';
import { ListRow } from '../../ui/lists/ListRow';
import { strings, typeNames } from './strings';

export function LeaveRow({ request, chip }: { request: LeaveRequest; chip?: ChipLook }): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const { id, from, to } = request;
  const firstDay = format.day(from, monthOf(from) === monthOf(to) ? 'dayOfMonth' : 'shortDate');
  return (
    <ListRow
      title={request.userName}
      details={[
        typeNames[request.type],
        format.count(countDays(request), strings.days),
        from === to ? format.day(from) : strings.between(firstDay, format.day(to)),
      ]}
      chip={chip}
      onPress={() => navigation.navigate('LeaveRequest', { id })}
    />
  );
}
